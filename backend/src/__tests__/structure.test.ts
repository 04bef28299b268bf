import fs from 'node:fs';
import { LEAD_TRANSITIONS } from '@rel/domain/rules/stages';
import { advisoryLock, lockRow, transact } from '../database';
import { requireTransition } from '../services/leads/transitions';
import { addAgent, addProject } from '../testing/fixtures';
import { startTestService } from '../testing/harness';

const SOURCE = 'backend/src';
const read = (file) => fs.readFileSync(`${SOURCE}/${file}`, 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1).find(Boolean));

describe("only a table's owner writes it", () => {
  const WRITE =
    /(?:insertInto|updateTable|deleteFrom)\(\s*'(\w+)|rewriteText\(\s*\w+,\s*\['(\w+)|(?:insert into|delete from) (\w+)|update (\w+)\s+set/g;
  const tablesOf = (subject) =>
    captures(read(`models/${subject}/tables.ts`).split(/interface \w+Tables/)[1], /^ {2}(\w+):/gm);
  const owned = Object.fromEntries(
    fs.readdirSync(`${SOURCE}/models`).map((subject) => [subject, tablesOf(subject)]),
  );
  const tables = Object.values(owned).flat();
  const files = fs
    .readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts') && !/__tests__|^(testing|demo)\//.test(file));

  test('from its models', () => {
    const writes = files.flatMap((file) => captures(read(file), WRITE).map((table) => ({ file, table })));
    expect(writes).toContainEqual({ file: 'models/queue/passes.ts', table: 'skips' });
    expect(
      writes.filter(
        ({ file, table }) =>
          tables.includes(table) && !owned[/^models\/(\w+)/.exec(file)?.[1]]?.includes(table),
      ),
    ).toEqual([]);
  });

  test.each([
    ['accounts', 'queue'],
    ['queue', 'accounts'],
  ])('in agents, %s sets no column that belongs to %s', (writer, owner) => {
    const columns = captures(
      /^ {2}agents: \{$(.*?)^ {2}\}/ms.exec(read(`models/${owner}/tables.ts`))[1],
      /^ {4}(\w+):/gm,
    );
    const updates = files
      .filter((file) => file.startsWith(`models/${writer}/`))
      .flatMap((file) =>
        captures(read(file), /updateTable\('agents'\)(.*?)\.where|update agents\s+set(.*?)\bwhere/gs),
      );
    const set = captures(updates.join(), /(\w+)(?::| =)/g);
    expect(set.length && columns.length).toBeGreaterThan(0);
    expect(set.filter((column) => columns.includes(column))).toEqual([]);
  });
});

test("each of a lead's transitions is open to one actor, from its own stages", () => {
  const STAGES = ['offered', 'locked', 'visit_done', 'follow_up', 'booked', 'lost'];
  const ACTORS = {
    agent: { by: 'agent', agent_id: 'holder' },
    stranger: { by: 'agent', agent_id: 'another' },
    staff: { by: 'staff' },
    buyer: { by: 'buyer' },
    system: { by: 'system' },
  };
  const allows = (action, actor) => (stage) => {
    try {
      requireTransition({ stage, agent_id: stage === 'offered' ? null : 'holder' }, action, actor);
      return true;
    } catch {
      return false;
    }
  };
  const allowed = Object.keys(LEAD_TRANSITIONS).flatMap((action) =>
    Object.entries(ACTORS).flatMap(([who, actor]) => {
      const from = STAGES.filter(allows(action, actor));
      return from.length ? [`${action} by ${who} from ${from.join(' ')}`] : [];
    }),
  );
  expect(allowed).toEqual([
    // Nobody holds an offered lead, so its offer decides which agent may accept.
    'accept by agent from offered',
    'accept by stranger from offered',
    'visit_done by agent from locked',
    'follow_up by agent from visit_done',
    'booked by agent from visit_done follow_up',
    'lost by agent from locked visit_done follow_up',
    'move_visit by agent from locked visit_done follow_up',
    'hand_back by agent from locked',
    'no_show_move by agent from locked',
    'no_show_return by agent from locked',
    'reopen_visit by agent from lost',
    'reopen_follow_up by agent from lost',
    'running_late by buyer from offered locked visit_done follow_up',
    'another_day by buyer from offered locked visit_done follow_up',
    'cancel by buyer from offered locked visit_done follow_up',
    'new_slot by staff from offered',
    'reschedule by staff from locked visit_done follow_up',
    'confirm_visit by staff from locked',
    'confirm_done_visit by staff from visit_done follow_up booked lost',
    'unbook by staff from booked',
    'unbook_and_close by staff from booked',
    'release by staff from locked visit_done follow_up',
    'close by staff from offered locked visit_done follow_up',
    'withdraw_consent by buyer from offered locked visit_done follow_up',
    'expire by system from locked visit_done follow_up',
  ]);
});

test('a lock that is taken out of order throws, unless it is held already or never waits', async () => {
  const service = await startTestService({ jobs: [] });
  try {
    const [{ id: agentId }, { id: projectId }] = [await addAgent(service), await addProject(service)];
    const project = (mode) => (trx) => lockRow(trx, 'projects', projectId, mode);
    const agent = (trx) => lockRow(trx, 'agents', agentId);
    const queue = (trx) => advisoryLock(trx, 'queue');
    const taking = (...locks) =>
      transact(service.ctx, async (trx) => {
        for (const lock of locks) await lock(trx);
      });
    await expect(taking(agent, project())).rejects.toThrow('projects must be locked before agents');
    await expect(taking(agent, queue)).rejects.toThrow('queue must be locked before agents');
    await taking(project(), queue, agent, project(), queue);
    await taking(agent, project('ifFree'));
  } finally {
    await service.stop();
  }
});
