import { invalid } from '@rel/domain/failure';
import { toRegulatorId } from '@rel/domain/rules/regulator';
import { toWords } from '@rel/domain/rules/textSearch';
import type { RegisterEntry } from '../../models/projects/register';
import { readTable } from '../../uploads/table';

/** Three times the state's register. */
const MAX_ROWS = 30_000;
const HEADINGS = {
  number: ['rera_reg_no', 'RERA number', 'RERA no', 'Reg no', 'Registration no', 'Registration number'],
  name: ['project_name', 'Project', 'Name'],
  promoter: ['promoter_name', 'Promoter'],
  status: ['status'],
} as const;

/** A doubtful row refuses the whole file, since a status takes verifications away. */
export async function readRegister(
  path: string,
): Promise<{ entries: RegisterEntry[]; rows: number; skipped: number[] }> {
  const { rows, problems } = await readTable(path, HEADINGS, MAX_ROWS);
  const register = new Map<string, RegisterEntry>();
  const skipped: number[] = [];
  for (const { row, cells } of rows) {
    const { number, name, promoter, status } = cells;
    const regulator_id = toRegulatorId(number);
    const approved = toWords(status).join(' ') === 'approved';
    const report = (message: string): number => problems.push({ row, column: 'status', message });
    if (!regulator_id) skipped.push(row);
    else if (!status) report('The status is empty');
    else if (register.get(regulator_id)?.approved === !approved)
      report(`An earlier row gives ${regulator_id} another status`);
    else register.set(regulator_id, { regulator_id, name, promoter, status, approved });
  }
  const [problem] = problems;
  if (problem) throw invalid('file', `Row ${problem.row}, ${problem.column}: ${problem.message}`);
  if (!register.size) throw invalid('file', 'No row holds a Karnataka RERA number');
  return { entries: [...register.values()], rows: rows.length - skipped.length, skipped };
}
