import type { Reply } from '@rel/domain/api/contract';
import { invalid } from '@rel/domain/failure';
import { regulatorIdKind, toRegulatorId } from '@rel/domain/rules/regulator';
import { toWords } from '@rel/domain/rules/textSearch';
import type { RegisterOutcome } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { type Db, forEachYielding, inBatches } from '../../database';
import {
  findRegisterImport,
  listVerifiedNumbers,
  type RegisterEntry,
  replaceRegister,
} from '../../models/projects/register';
import { readTable } from '../../uploads/table';
import { changeCatalogue } from './changes';
import { clearVerification } from './verification';

const MAX_SKIPPED_SHOWN = 100;
const HEADINGS = {
  number: ['rera_reg_no', 'RERA number', 'RERA no', 'Reg no', 'Registration no', 'Registration number'],
  name: ['project_name', 'Project', 'Name'],
  promoter: ['promoter_name', 'Promoter'],
  status: ['status'],
} as const;

type Register = Map<string, RegisterEntry>;

/** A doubtful row refuses the whole file, since a status takes verifications away. */
async function readRegister(path: string): Promise<{ register: Register; rows: number; skipped: number[] }> {
  const { rows, problems } = await readTable(path, HEADINGS);
  const register: Register = new Map();
  const skipped: number[] = [];
  await forEachYielding(rows, ({ row, cells: { number, name, promoter, status } }) => {
    const regulator_id = toRegulatorId(number);
    if (!regulator_id) return void skipped.push(row);
    const approved = toWords(status).join(' ') === 'approved';
    if (!status) problems.push({ row, column: 'status', message: 'The status is empty' });
    else if (register.get(regulator_id)?.approved === !approved)
      problems.push({
        row,
        column: 'status',
        message: `An earlier row gives ${regulator_id} another status`,
      });
    register.set(regulator_id, { regulator_id, name, promoter, status, approved });
  });
  const [problem] = problems;
  if (problem) throw invalid('file', `Row ${problem.row}, ${problem.column}: ${problem.message}`);
  if (!register.size) throw invalid('file', 'No row holds a Karnataka RERA number');
  return { register, rows: rows.length - skipped.length, skipped };
}

async function effectOnProjects(
  db: Db,
  register: Register,
): Promise<{ losing: { id: string; status: string }[]; flagged: number }> {
  const listed = (await listVerifiedNumbers(db)).map(({ id, regulator_id }) => ({
    id,
    entry: register.get(regulator_id),
  }));
  return {
    losing: listed.flatMap(({ id, entry }) =>
      entry && !entry.approved ? [{ id, status: entry.status }] : [],
    ),
    flagged: listed.filter(({ entry }) => !entry).length,
  };
}

export async function importRegister(
  ctx: Context,
  path: string,
  { dry_run, staff_id }: { dry_run?: boolean; staff_id: string },
): Promise<RegisterOutcome> {
  const { register, rows, skipped } = await readRegister(path);
  const entries = [...register.values()];
  const registered = entries.filter(
    ({ approved, regulator_id }) => approved && regulatorIdKind(regulator_id) === 'registration',
  ).length;
  const { losing, flagged } = dry_run
    ? await effectOnProjects(ctx.db, register)
    : await changeCatalogue(ctx, async (trx) => {
        await replaceRegister(trx, inBatches(entries), { rows, registered });
        const effect = await effectOnProjects(trx, register);
        for (const { id, status } of effect.losing)
          await clearVerification(trx, id, { staff_id, reason: `The register lists it as “${status}”` });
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
