export const PASS_MARK = 70;

export const TOPICS = ['project', 'location', 'pitch', 'closing'] as const;
export type Topic = (typeof TOPICS)[number];

export const TOPIC_NAMES: Record<Topic, string> = {
  project: 'Projects',
  location: 'Locations',
  pitch: 'Sales pitch',
  closing: 'Closing patterns',
};

/** Rounded down, so that 69.6 % is no pass. */
export function scoreQuiz(quiz: { answer: number }[], chosen: (number | undefined)[]): number {
  return Math.floor(
    (100 * quiz.filter(({ answer }, index) => chosen[index] === answer).length) / quiz.length,
  );
}

/** What the player's page posts to the app. */
export const VIDEO_ENDED = 'video ended';
