import { HOUR, istInstant, later, millis, MINUTE } from '@rel/domain/rules/ist';
import { trafficMinutes } from '@rel/domain/rules/traffic';
import { addLockedLead, addProject, WHITEFIELD } from '../testing/fixtures';
import { addQueuedAgent, kmAway, withQueueService } from '../testing/queueFixtures';

let service, queue, traffic;
withQueueService((...given) => ([service, queue] = given));
beforeAll(async () => ([{ traffic }] = (await service.anyone.api('GET /config')).cities));

const monday = (clock) => istInstant('2027-01-11', clock);
const slotAt = (clock) => ({ visit_slot_start: monday(clock), visit_slot_end: later(monday(clock), HOUR) });
const minutesFor = (km, at) => trafficMinutes(traffic, kmAway(km), WHITEFIELD, at);
const week = (step) =>
  Array.from({ length: (7 * 24 * HOUR) / step }, (_, index) => millis(monday('00:00')) + index * step);

describe("Bengaluru's figures", () => {
  test('carry their credit', () => expect(traffic.credit).toMatch(/Shantaram.*CC BY 4\.0/));

  test('give a car’s speed from 1 to 50 km at every hour, and never less time for more distance', () => {
    const distances = Array.from({ length: 50 }, (_, index) => index + 1);
    for (const at of week(HOUR)) {
      const minutes = distances.map((km) => minutesFor(km, at));
      const speeds = distances.map((km, index) => (km / minutes[index]) * 60);
      expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
      expect(Math.min(...speeds)).toBeGreaterThanOrEqual(10);
      expect(Math.max(...speeds)).toBeLessThanOrEqual(50);
    }
  });

  test('know the rush hour from the night and from a Sunday, with no jump on the hour', () => {
    const times = [monday('04:00'), istInstant('2027-01-10', '10:00'), monday('10:00')];
    expect(times.map((at) => minutesFor(10, at))).toEqual([21, 28, 42]);
    const steps = week(5 * MINUTE).map((at) =>
      Math.abs(minutesFor(10, at + 5 * MINUTE) - minutesFor(10, at)),
    );
    expect(Math.max(...steps)).toBe(1);
  });
});

test('an agent within the straight-line hour is offered the visit, and told the likely drive', async () => {
  await service.clock.freeze(monday('18:00'));
  const agent = await addQueuedAgent(service, kmAway(24.9));

  await queue.visit({ slot: slotAt('19:00') });

  expect(await queue.offerOf(agent)).toMatchObject({
    drive_minutes: 60,
    drive_approx: true,
    traffic_minutes: 71,
    late_risk: { leg: 'from_here', minutes_short: 11 },
  });
});

test('the drive to a later visit is timed at that visit’s hour', async () => {
  await service.clock.freeze(monday('06:00'));
  const agent = await addQueuedAgent(service);
  await addLockedLead(service, agent, { project: await addProject(service, kmAway(10)), ...slotAt('10:00') });

  await queue.visit({ slot: slotAt('08:30') });

  expect(await queue.offerOf(agent)).toMatchObject({
    traffic_minutes: 0,
    late_risk: { leg: 'to_visit', minutes_short: 12 },
  });
});
