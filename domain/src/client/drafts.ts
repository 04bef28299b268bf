import { useRef, useState } from 'react';
import { type MessageDraft, messageText } from '../schemas/leadWork';

export interface Draft {
  text: string;
  setText(text: string): void;
  submit(): void;
  busy: boolean;
  error: string | undefined;
}

/**
 * Text that stays in its box until `deliver` has taken it. Sent again unchanged, it keeps its id, so a
 * lost reply cannot double it.
 */
export function useDraft(deliver: (draft: MessageDraft) => Promise<unknown>, newId: () => string): Draft {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const attempt = useRef<{ draft?: MessageDraft; sending: boolean }>({ sending: false }).current;

  async function submit(): Promise<void> {
    const checked = messageText.safeParse(text);
    setError(checked.error?.issues[0]?.message);
    if (!checked.success || attempt.sending) return;
    if (attempt.draft?.text !== checked.data) attempt.draft = { id: newId(), text: checked.data };
    setBusy((attempt.sending = true));
    try {
      await deliver(attempt.draft);
      attempt.draft = undefined;
      // What was typed while it was on its way stays.
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
    } catch (failure) {
      setError((failure as Error).message);
    }
    setBusy((attempt.sending = false));
  }

  return { text, setText, submit: () => void submit(), busy, error };
}
