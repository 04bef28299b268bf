import type { Reply } from '@rel/domain/api/contract';
import { istDay } from '@rel/domain/rules/ist';
import { lapseReason, regulatorIdKind } from '@rel/domain/rules/regulator';
import type { ProjectReason, RegisterOutcome } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { type Db, inBatches, lockRows, readClock } from '../../database';
import { emit } from '../../events';
import {
  findRegisterImport,
  listNumberedProjects,
  type NumberedProject,
  type RegisterEntry,
  replaceRegister,
} from '../../models/projects/register';
import { writeValidities } from '../../models/projects/verifications';
import { readIsolated } from '../../uploads/isolated';
import { changeCatalogue } from './changes';
import { clearVerifications } from './verification';

const MAX_SKIPPED_SHOWN = 100;

interface Effect {
  losing: ProjectReason[];
  redated: { name: string; before: NumberedProject; after: NumberedProject }[];
  flagged: number;
}

async function effectOnProjects(db: Db, register: Map<string, RegisterEntry>): Promise<Effect> {
  const today = istDay(await readClock(db));
  const effect: Effect = { losing: [], redated: [], flagged: 0 };
  for (const before of await listNumberedProjects(db)) {
    const { id, name, verified } = before;
    const entry = register.get(before.regulator_id);
    if (verified && !entry) effect.flagged++;
    if (!entry) continue;
    const after = {
      ...before,
      rera_valid_until: entry.rera_valid_until ?? before.rera_valid_until,
      completed: entry.completed ?? before.completed,
    };
    if (after.rera_valid_until !== before.rera_valid_until || after.completed !== before.completed)
      effect.redated.push({ name, before, after });
    const reason = entry.approved ? lapseReason(after, today) : `The register lists it as “${entry.status}”`;
    if (verified && reason) effect.losing.push({ id, name, reason });
  }
  return effect;
}

export async function importRegister(
  ctx: Context,
  path: string,
  { dry_run, staff_id }: { dry_run?: boolean; staff_id: string },
): Promise<RegisterOutcome> {
  const { entries, rows, skipped } = await readIsolated('register', [path]);
  const register = new Map(entries.map((entry) => [entry.regulator_id, entry]));
  const registered = entries.filter(
    ({ approved, regulator_id }) => approved && regulatorIdKind(regulator_id) === 'registration',
  ).length;
  const { losing, redated, flagged } = dry_run
    ? await effectOnProjects(ctx.db, register)
    : await changeCatalogue(ctx, async (trx) => {
        await replaceRegister(trx, inBatches(entries), { rows, registered });
        const effect = await effectOnProjects(trx, register);
        const dated = effect.redated.map(({ after }) => after);
        await lockRows(
          trx,
          'projects',
          [...effect.losing, ...dated].map(({ id }) => id),
        );
        await writeValidities(trx, dated);
        await emit(trx, 'register.imported', { rows, registered, redated: effect.redated });
        await clearVerifications(trx, staff_id, effect.losing);
        return effect;
      });
  return {
    rows,
    registered,
    skipped_rows: skipped.slice(0, MAX_SKIPPED_SHOWN),
    unverified: losing.length,
    losing,
    redated: redated.length,
    flagged,
  };
}

export async function describeRegister({ db }: Context): Promise<Reply<'GET /ops/register'>> {
  return { latest: await findRegisterImport(db) };
}
