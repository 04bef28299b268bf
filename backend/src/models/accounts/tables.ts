import type { Notice } from '@rel/domain/api/accounts';
import type { OfferHours } from '@rel/domain/rules/offerHours';
import type { Traffic } from '@rel/domain/rules/traffic';
import type { FailedText } from '@rel/domain/api/texts';
import type { TextKind } from '@rel/domain/rules/texts';
import type { Agent, MutableKind } from '@rel/domain/schemas/agent';
import type { Generated, JSONColumnType } from 'kysely';

export interface AccountTables {
  key_check: { digest: string };
  cities: {
    name: string;
    lat: number;
    lng: number;
    gst_state_code: string;
    open: boolean;
    traffic: Traffic | null;
  };
  localities: { city: string; name: string; lat: number; lng: number };
  agencies: {
    id: Generated<string>;
    version: Generated<number>;
    name: string;
    admin_agent_id: string | null;
  };
  agents: {
    id: Generated<string>;
    phone: string | null;
    name: string;
    city: string;
    agency_id: string | null;
    agency_name: string | null;
    pan_sealed: string;
    bank_ifsc: string;
    bank_account_sealed: string;
    areas: string[];
    muted_kinds: Generated<MutableKind[]>;
    offer_hours: JSONColumnType<OfferHours | null, string | null | undefined, string | null>;

    status: Generated<Agent['status']>;
    suspended_reason: string | null;
    created_at: Generated<string>;
  };
  suspended_sessions: { id: string; generation: number; agent_id: string };
  inactive_periods: { agent_id: string; since: string; until: string | null };
  sign_in_codes: {
    id: Generated<number>;
    phone_digest: string;
    address_digest: string;
    code_digest: string;
    used: Generated<boolean>;
    created_at: Generated<string>;
  };
  wrong_guesses: {
    code_id: number;
    phone_digest: string;
    address_digest: string;
    created_at: Generated<string>;
  };
  idempotency_keys: {
    caller_digest: string;
    key_digest: string;
    request_digest: string;
    by_staff: boolean;
    reply_sealed: string | null;
    running_until: string;
    created_at: Generated<string>;
  };
  sessions: {
    id: Generated<string>;
    phone: string;
    generation: Generated<number>;
    rotated_at: Generated<string>;
    push_token: string | null;
    push_platform: string | null;
  };
  deliveries: {
    id: Generated<number>;
    channel: 'sms' | 'push';
    session_id: string | null;
    lead_id: string | null;
    text_id: string | null;
    payload_sealed: string;
    attempts: Generated<number>;
    due_at: Generated<string>;
    expires_at: string;
    created_at: Generated<string>;
  };
  texts: {
    id: Generated<string>;
    kind: TextKind;
    phone_digest: string;
    phone_ending: string;
    agent_id: string | null;
    lead_id: string | null;
    offer_id: string | null;
    state: Generated<'queued' | 'sent' | 'delivered' | Exclude<FailedText['problem'], 'unreported'>>;
    reason: string | null;
    created_at: Generated<string>;
    expires_at: string;
  };
  notices: {
    id: Generated<string>;
    seq: Generated<number>;
    agent_id: string;
    kind: Notice['kind'];
    /** Only notices from 0.1.0 have their text stored. */
    title: string | null;
    body: string | null;
    template: string | null;
    details: JSONColumnType<object | null, string | null | undefined>;
    lead_id: string | null;
    read: Generated<boolean>;
    created_at: Generated<string>;
  };
}
