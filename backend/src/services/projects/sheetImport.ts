import { istDay, istInstant } from '@rel/domain/rules/ist';
import type { SheetOutcome, SheetProblem } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { type Db, inBatches, lockRows, readClock, type Trx } from '../../database';
import { emit } from '../../events';
import {
  findByRegulatorIds,
  insertSheetProjects,
  type SheetProject,
  sumOfVersions,
  updateSheetProjects,
  writePricedAt,
} from '../../models/projects/sheets';
import { readIsolated } from '../../uploads/isolated';
import { type City, listOpenCities } from '../accounts';
import { changeCatalogue } from './changes';
import { projectLocator } from './placement';
import { type Merge, mergeKept, mergeNew } from './sheetMerge';
import { listSheetChanges } from './sheetPreview';
import { firstErrors, type ProjectSheet, reportTo } from './sheetRows';
import { clearVerifications } from './verification';

interface Plan {
  now: string;
  outcome: SheetOutcome;
  created: Merge[];
  updated: Merge[];
  /** Unchanged but for the date of their prices. */
  confirmed: Merge[];
}

/** Sets a sheet against what is stored. With any error, the plan is empty. */
async function planImport(db: Db, sheet: ProjectSheet, cities: City[]): Promise<Plan> {
  const { drafts, present, ignored } = sheet;
  const now = await readClock(db);
  const problems: SheetProblem[] = [];
  const context = {
    now,
    midnight: istInstant(istDay(now)),
    present,
    place: projectLocator(cities),
    report: reportTo(problems),
  };
  const merges: Merge[] = [];
  for (const batch of inBatches(drafts)) {
    const found = await findByRegulatorIds(
      db,
      batch.map((draft) => draft.regulator_id),
    );
    const stored = new Map(found.map((project) => [project.regulator_id, project]));
    for (const draft of batch) {
      const kept = stored.get(draft.regulator_id);
      const merge = kept ? mergeKept(draft, kept, context) : mergeNew(draft, context);
      if (merge) merges.push(merge);
    }
  }
  const error_count = sheet.error_count + problems.length;
  const planned = error_count ? [] : merges;
  const created = planned.filter(({ kept }) => !kept);
  const updated = planned.filter(({ kept, differences }) => kept && differences.length);
  const unchanged = planned.filter(({ differences }) => !differences.length);
  const confirmed = unchanged.filter(({ kept, project }) => project.priced_at !== kept?.priced_at);
  const outcome = {
    created: created.length,
    updated: updated.length,
    unchanged: unchanged.length,
    confirmed: confirmed.length,
    ...listSheetChanges(planned),
    ignored,
    errors: firstErrors([...sheet.errors, ...problems]),
    error_count,
  };
  return { now, outcome, created, updated, confirmed };
}

const idsOf = (merges: Merge[]): string[] => merges.flatMap(({ kept }) => kept?.id ?? []);
const batchesOf = (merges: Merge[]): SheetProject[][] => inBatches(merges.map(({ project }) => project));

async function savePlan(
  trx: Trx,
  { now, outcome, created, updated, confirmed }: Plan,
  staff_id: string,
): Promise<void> {
  // Moving or unverifying a project takes the queue's lock, after which no project's row may be waited for.
  const takesQueueLock = ({ kept, project, lapse }: Merge): boolean =>
    Boolean(lapse) || kept?.lat !== project.lat || kept.lng !== project.lng;
  const last = updated.filter(takesQueueLock);
  for (const batch of batchesOf(created)) await insertSheetProjects(trx, batch, now);
  for (const batch of inBatches(idsOf(confirmed))) await writePricedAt(trx, batch, now);
  for (const batch of batchesOf(updated.filter((merge) => !takesQueueLock(merge))))
    await updateSheetProjects(trx, batch, now);
  await lockRows(trx, 'projects', idsOf(last));
  for (const batch of batchesOf(last)) await updateSheetProjects(trx, batch, now);
  const losing = last.flatMap(({ kept, lapse }) => (kept && lapse ? [{ ...kept, reason: lapse }] : []));
  await emit(trx, 'projects.imported', { ...outcome, project_ids: idsOf([...updated, ...confirmed]) });
  await clearVerifications(trx, staff_id, losing);
}

export async function importSheet(
  ctx: Context,
  path: string,
  { dry_run, staff_id }: { dry_run?: boolean; staff_id: string },
): Promise<SheetOutcome> {
  const cities = await listOpenCities(ctx.db);
  const sheet = await readIsolated('projectSheet', [path, cities]);
  // Planned before the transaction, which holds the embedded database's one connection, and again only if stale.
  const versions = await sumOfVersions(ctx.db);
  const early = await planImport(ctx.db, sheet, cities);
  if (dry_run || early.outcome.error_count) return early.outcome;
  return changeCatalogue(ctx, async (trx) => {
    const plan = (await sumOfVersions(trx)) === versions ? early : await planImport(trx, sheet, cities);
    if (!plan.outcome.error_count) await savePlan(trx, plan, staff_id);
    return plan.outcome;
  });
}
