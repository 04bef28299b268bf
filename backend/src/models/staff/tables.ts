import type { PlatformSettings, StaffLogEntry } from '@rel/domain/api/staff';
import type { StaffRole } from '@rel/domain/rules/roles';
import type { Generated, JSONColumnType } from 'kysely';

export interface StaffTables {
  staff: {
    id: Generated<string>;
    version: Generated<number>;
    phone: string;
    name: string;
    admin: Generated<boolean>;
    roles: Generated<StaffRole[]>;
    active: Generated<boolean>;
    created_at: Generated<string>;
  };
  staff_log: {
    id: Generated<number>;
    staff_id: string;
    staff_name: string;
    action: string;
    path: string;
    description: string | null;
    changes: JSONColumnType<StaffLogEntry['changes']>;
    agent_id: string | null;
    agent_name: string | null;
    created_at: Generated<string>;
  };
  platform_settings: {
    only_row: Generated<boolean>;
    version: Generated<number>;
    legal_name: string;
    address: string;
    gstin: string;
    regulator_agent_id: string;
    operations_phone: Generated<string>;
    tax_pct: Generated<number>;
    tax_threshold: Generated<number>;
    bank_columns: JSONColumnType<PlatformSettings['bank_columns'], string | undefined>;
    privacy_email: string | null;
    retention_months: Generated<number>;
  };
}
