import { istInstant } from '../rules/ist';
import { lateRisk } from '../rules/queue';

const at = (clock) => istInstant('2027-01-07', clock);
const slot = (from, to) => ({ visit_slot_start: at(from), visit_slot_end: at(to) });
const offer = {
  ...slot('12:00', '13:00'),
  project: { id: 'here', lat: 13, lng: 77.6 },
  traffic_minutes: 20,
  sent_at: at('08:00'),
};
/** 27 minutes from the offered project. */
const visit = (from, to, project_id = 'there') => ({
  ...slot(from, to),
  project_id,
  project_name: from,
  lat: 13.1,
  lng: 77.6,
});

test.each([
  ['a gap that just fits', [visit('10:33', '11:33')], null],
  [
    'an earlier visit',
    [visit('10:34', '11:34')],
    { leg: 'from_visit', minutes_short: 1, project_name: '10:34' },
  ],
  [
    'the worse of two legs',
    [visit('10:40', '11:40'), visit('13:00', '14:00')],
    { leg: 'to_visit', minutes_short: 27, project_name: '13:00' },
  ],
  ['the same project', [visit('12:00', '13:00', 'here')], null],
])('the risk of being late: %s', (_case, visits, risk) =>
  expect(lateRisk(offer, visits, null)).toEqual(risk),
);
