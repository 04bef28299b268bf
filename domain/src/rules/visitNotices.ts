import { formatIstDate, formatIstTime } from './ist';
import type { BuyerRequest } from './visits';

interface OfVisit {
  buyer: string;
  project: string;
  start: string;
  all_day: boolean;
}

function ofVisit(title: string, more = ''): { kind: 'lead'; title: string; body(details: OfVisit): string } {
  const body = ({ buyer, project, start, all_day }: OfVisit): string =>
    `${buyer} · ${project} · ${formatIstDate(start)}${all_day ? '' : `, ${formatIstTime(start)}`}. ${more}`.trim();
  return { kind: 'lead', title, body };
}

export const VISIT_NOTICES = {
  visit_added: ofVisit('Operations added a visit to your day'),
  visit_rescheduled: ofVisit('Operations moved a visit of yours'),
  visit_confirmed: ofVisit('Operations confirmed your visit'),
  visit_soon: ofVisit('A visit is coming up', "Ask for the buyer's code when you meet."),
  visit_overdue: ofVisit('How did the visit go?', 'Mark it done, or say that the buyer did not come.'),
  ...({
    buyer_running_late: ofVisit('A buyer is running late'),
    buyer_another_day: ofVisit('A buyer asks for another day', 'Agree on a time, and move the visit.'),
    buyer_cancel: ofVisit('A buyer asks to cancel a visit', 'Move the visit, or mark the lead lost.'),
  } satisfies Record<`buyer_${BuyerRequest}`, unknown>),
};
