import { invalid } from '@rel/domain/failure';
import { SHEET_HEADINGS } from '@rel/domain/rules/projectSheet';
import { toRegulatorId } from '@rel/domain/rules/regulator';
import { toWords } from '@rel/domain/rules/textSearch';
import { typedProjectFields } from '@rel/domain/schemas/typedProject';
import { z } from 'zod';
import type { RegisterEntry } from '../../models/projects/register';
import { readTable, statedText } from '../../uploads/table';

/** Three times the state's register. */
const MAX_ROWS = 30_000;
const HEADINGS = {
  number: ['rera_reg_no', 'RERA number', 'RERA no', 'Reg no', 'Registration no', 'Registration number'],
  name: ['project_name', 'Project', 'Name'],
  promoter: ['promoter_name', 'Promoter'],
  status: ['status'],
  rera_valid_until: [...SHEET_HEADINGS.rera_valid_until, 'Valid until', 'Valid till', 'Completion date'],
  completed: SHEET_HEADINGS.completed,
} as const;
const validity = z.object(typedProjectFields).pick({ rera_valid_until: true, completed: true }).partial();

/** A doubtful row refuses the whole file, since a status takes verifications away. */
export async function readRegister(
  path: string,
): Promise<{ entries: RegisterEntry[]; rows: number; skipped: number[] }> {
  const { rows, problems } = await readTable(path, HEADINGS, MAX_ROWS, ['rera_valid_until', 'completed']);
  const register = new Map<string, RegisterEntry>();
  const skipped: number[] = [];
  for (const { row, cells } of rows) {
    const { number, name, promoter, status } = cells;
    const regulator_id = toRegulatorId(number);
    const approved = toWords(status).join(' ') === 'approved';
    if (!regulator_id) {
      skipped.push(row);
      continue;
    }
    const report = (column: string, message: string): number => problems.push({ row, column, message });
    const { data, error } = validity.safeParse({
      rera_valid_until: statedText(cells.rera_valid_until),
      completed: statedText(cells.completed),
    });
    for (const { path, message } of error?.issues ?? [])
      report(HEADINGS[path[0] as keyof typeof HEADINGS][0], message);
    const { rera_valid_until = null, completed = null } = data ?? {};
    const earlier = register.get(regulator_id);
    if (!status) report('status', 'The status is empty');
    else if (earlier?.approved === !approved)
      report('status', `An earlier row gives ${regulator_id} another status`);
    else if (earlier && (earlier.rera_valid_until !== rera_valid_until || earlier.completed !== completed))
      report(
        HEADINGS.rera_valid_until[0],
        `An earlier row gives ${regulator_id} another end date or completion`,
      );
    else
      register.set(regulator_id, {
        regulator_id,
        name,
        promoter,
        status,
        approved,
        rera_valid_until,
        completed,
      });
  }
  const [problem] = problems;
  if (problem) throw invalid('file', `Row ${problem.row}, ${problem.column}: ${problem.message}`);
  if (!register.size) throw invalid('file', 'No row holds a Karnataka RERA number');
  return { entries: [...register.values()], rows: rows.length - skipped.length, skipped };
}
