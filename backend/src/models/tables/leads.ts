import type { CallOutcome, NoteKind } from '@rel/domain/leadWork';
import type { Message } from '@rel/domain/schemas/leadWork';
import type { Generated } from 'kysely';

interface OfLead {
  lead_id: string;
  seq: Generated<number>;
}

export interface LeadTables {
  notes: OfLead & {
    id: string;
    author_id: string;
    kind: NoteKind;
    text: string;
    created_at: Generated<string>;
  };
  follow_ups: OfLead & {
    id: Generated<string>;
    due_at: string;
    reminded: Generated<boolean>;
    done_at: string | null;
  };
  messages: OfLead & {
    id: string;
    sender: Message['sender'];
    text: string;
    unread: boolean;
    alert_at: string | null;
    created_at: Generated<string>;
  };
  call_logs: OfLead & {
    id: Generated<string>;
    agent_id: string;
    dial_target: string;
    started_at: Generated<string>;
    reached_switch: Generated<boolean>;
    duration_s: Generated<number>;
    outcome: CallOutcome | null;
  };
}
