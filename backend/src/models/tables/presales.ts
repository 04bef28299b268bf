import type { BuyerState, Timing } from '@rel/domain/presales';
import type { RegistrationState } from '@rel/domain/registrations';
import type { Generated, GeneratedAlways } from 'kysely';

export interface PresalesTables {
  buyers: {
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
