/** Bounds how long a stalled request can keep a lead from the next agent. */
const LONGEST_HOLD_MS = 10_000;

/** The answers that this process has received and not yet recorded, so that it does not expire their offers. */
export class AnswersUnderWay {
  private readonly answers = new Set<{ offerId: string; receivedAt: number; heldSince?: number }>();

  /** Returns the way to end it. */
  begin(offerId: string, receivedAt: number): () => void {
    const answer = { offerId, receivedAt };
    this.answers.add(answer);
    return () => void this.answers.delete(answer);
  }

  cameInTime(offerId: string, overdueMs: number): boolean {
    const now = performance.now();
    return [...this.answers].some(
      (answer) =>
        answer.offerId === offerId &&
        now - answer.receivedAt >= overdueMs &&
        now - (answer.heldSince ??= now) < LONGEST_HOLD_MS,
    );
  }
}
