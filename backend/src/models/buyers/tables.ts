import type { BuyerState, Timing } from '@rel/domain/rules/buyers';
import type { DeskOutcome } from '@rel/domain/rules/deskCalls';
import type { ColumnMapping } from '@rel/domain/rules/enquiryColumns';
import type { RegistrationState } from '@rel/domain/rules/registrations';
import type { Asked } from '@rel/domain/schemas/enquiry';
import type { Buyer } from '@rel/domain/schemas/lead';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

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
    city: Generated<string>;
    call_due_at: string | null;
    unanswered_calls: Generated<number>;
    handover_note: string | null;
    do_not_call: Generated<boolean>;
    consent_withdrawn_at: string | null;
    erased_at: string | null;
  };
  enquiries: {
    id: Generated<number>;
    buyer_id: string;
    enquired_at: Generated<string>;
    source: string;
    campaign: string | null;
    consent: boolean | null;
    asked: ColumnType<Asked, string | undefined, string>;
    earlier_status: string | null;
    /** When the desk first qualified the buyer after this enquiry. It stays when they enquire again. */
    qualified_at: string | null;
    fingerprint: string | null;
  };
  column_mappings: { source: string; columns: ColumnType<ColumnMapping, string, string> };
  desk_calls: {
    id: Generated<number>;
    buyer_id: string;
    staff_name: string;
    outcome: DeskOutcome;
    call_back_at: string | null;
    note: string | null;
    created_at: Generated<string>;
  };
  buyer_holds: { buyer_id: string; staff_id: string; held_until: string };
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
    staff_rejected_at: string | null;
    lead_id: string | null;
    created_at: Generated<string>;
  };
}
