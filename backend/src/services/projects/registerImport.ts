import type { Reply } from '@rel/domain/api/contract';
import { regulatorIdKind } from '@rel/domain/rules/regulator';
import type { RegisterOutcome } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { type Db, inBatches, lockRows } from '../../database';
import { emit } from '../../events';
import {
  findRegisterImport,
  listVerifiedNumbers,
  type RegisterEntry,
  replaceRegister,
} from '../../models/projects/register';
import { readIsolated } from '../../uploads/isolated';
import { changeCatalogue } from './changes';
import { clearVerifications } from './verification';

const MAX_SKIPPED_SHOWN = 100;

async function effectOnProjects(
  db: Db,
  register: Map<string, RegisterEntry>,
): Promise<{ losing: { id: string; name: string; reason: string }[]; flagged: number }> {
  const listed = (await listVerifiedNumbers(db)).map(({ id, name, regulator_id }) => ({
    id,
    name,
    entry: register.get(regulator_id),
  }));
  return {
    losing: listed.flatMap(({ entry, ...project }) =>
      entry && !entry.approved ? [{ ...project, reason: `The register lists it as “${entry.status}”` }] : [],
    ),
    flagged: listed.filter(({ entry }) => !entry).length,
  };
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
  const { losing, flagged } = dry_run
    ? await effectOnProjects(ctx.db, register)
    : await changeCatalogue(ctx, async (trx) => {
        await replaceRegister(trx, inBatches(entries), { rows, registered });
        const effect = await effectOnProjects(trx, register);
        await emit(trx, 'register.imported', { rows, registered });
        await lockRows(
          trx,
          'projects',
          effect.losing.map(({ id }) => id),
        );
        await clearVerifications(trx, staff_id, effect.losing);
        return effect;
      });
  return {
    rows,
    registered,
    skipped_rows: skipped.slice(0, MAX_SKIPPED_SHOWN),
    unverified: losing.length,
    flagged,
  };
}

export async function describeRegister({ db }: Context): Promise<Reply<'GET /ops/register'>> {
  return { latest: await findRegisterImport(db) };
}
