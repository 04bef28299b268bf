import { formatIstDate, formatIstTime } from './ist';
import type { Slot } from './queue';

/** Every SMS. */
export const TEXTS = {
  code: (code: string): string =>
    `${code} is your Real Estate Lead code. It lasts five minutes. Never share it.`,
  visit({ project, link, lead, now }: BuyerText): string {
    const time = lead.all_day ? '' : `, ${formatIstTime(lead.visit_slot_start)}`;
    // An own client's expected day can pass before their registration is accepted.
    const when = lead.visit_slot_end > now ? `: ${formatIstDate(lead.visit_slot_start)}${time}` : '';
    return `Your visit to ${project}${when}. Chat with your agent: ${link}`;
  },
  message: ({ project, link }: BuyerText): string =>
    `You have a new message about ${project}. Chat with your agent: ${link}`,
};

interface BuyerText {
  project: string;
  link: string;
  lead: Slot & { all_day: boolean };
  now: string;
}
