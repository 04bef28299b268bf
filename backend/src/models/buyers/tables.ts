import type { BuyerState, Timing } from '@rel/domain/rules/buyers';
import type { RegistrationState } from '@rel/domain/rules/registrations';
import type { Buyer } from '@rel/domain/schemas/lead';
import type { Generated, GeneratedAlways } from 'kysely';

export interface BuyerTables {
  buyers: {
    id: Generated<string>;
    version: Generated<number>;
    first_name: string;
    masked_ref: Generated<string>;
    phone_sealed: string;
    phone_digest: string;
    budget_max: number | null;
    config_wanted: string | null;
    source: Buyer['source'];
    qualified_at: string | null;
    created_at: Generated<string>;
    areas: Generated<string[]>;
    timing: Timing | null;
    consented_at: string | null;
    set_aside_reason: string | null;
    state: GeneratedAlways<BuyerState>;
  };
  registrations: {
    id: Generated<string>;
    seq: Generated<number>;
    agent_id: string;
    buyer_name: string;
    phone_sealed: string;
    phone_digest: string;
    project_id: string;
    expected_visit: string;
    state: RegistrationState;
    valid_until: string | null;
    /** Set while it is pending or valid. */
    lapses_at: string | null;
    lead_id: string | null;
    created_at: Generated<string>;
  };
}
