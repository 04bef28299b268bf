import { isDeepStrictEqual } from 'node:util';
import { SHEET_HEADINGS, type SheetField } from '@rel/domain/rules/projectSheet';
import type { SheetOutcome } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { type Db, inBatches } from '../../database';
import { emit } from '../../events';
import {
  findByRegulatorIds,
  type ProjectCore,
  type SheetProject,
  upsertProjects,
} from '../../models/projects/projects';
import { readIsolated } from '../../uploads/isolated';
import { listOpenCities } from '../accounts';
import { changeCatalogue } from './changes';
import { type Draft, SHARED_FIELDS } from './sheetRows';

const MAX_CHANGES_SHOWN = 200;
const UNIT_FIELDS = ['carpet_sqft', 'price_min', 'price_max'] as const;

const noOutcome = (): SheetOutcome => ({
  created: 0,
  updated: 0,
  unchanged: 0,
  changes: [],
  errors: [],
  error_count: 0,
});

/** A sheet has no column for what is sold out, and the order of its rows means nothing. */
function merge(
  { project, first }: Draft,
  stored: ProjectCore,
): { merged: SheetProject; differing: SheetField[] } {
  const before = { ...stored, commission_pct: stored.commission_bp / 100 };
  const earlier = new Map(stored.configurations.map((unit) => [unit.type, unit]));
  const units = project.configurations.map((unit) => ({
    ...unit,
    sold_out: earlier.get(unit.type)?.sold_out ?? false,
  }));
  const sameTypes = isDeepStrictEqual(new Set(earlier.keys()), new Set(units.map((unit) => unit.type)));
  const unitChanges: SheetField[] = UNIT_FIELDS.filter((field) =>
    units.some((unit) => (earlier.get(unit.type) ?? unit)[field] !== unit[field]),
  );
  if (!sameTypes) unitChanges.unshift('type');
  return {
    merged: { ...project, configurations: unitChanges.length ? units : stored.configurations },
    differing: [...SHARED_FIELDS.filter((field) => first[field] !== before[field]), ...unitChanges],
  };
}

async function compare(
  db: Db,
  drafts: Draft[],
  save?: (projects: SheetProject[]) => Promise<void>,
): Promise<SheetOutcome> {
  const outcome = noOutcome();
  for (const batch of inBatches(drafts)) {
    const found = await findByRegulatorIds(
      db,
      batch.map(({ project }) => project.regulator_id),
    );
    const stored = new Map(found.map((project) => [project.regulator_id, project]));
    const changed: SheetProject[] = [];
    for (const draft of batch) {
      const existing = stored.get(draft.project.regulator_id);
      const { merged, differing } = existing
        ? merge(draft, existing)
        : { merged: draft.project, differing: [] };
      const fate = existing ? (differing.length ? 'updated' : 'unchanged') : 'created';
      outcome[fate]++;
      if (fate === 'unchanged') continue;
      changed.push(merged);
      const columns = differing.map((field) => SHEET_HEADINGS[field][0]);
      if (outcome.changes.length < MAX_CHANGES_SHOWN)
        outcome.changes.push({ row: draft.row, name: merged.name, created: !existing, columns });
    }
    if (changed.length) await save?.(changed);
  }
  return outcome;
}

export async function importSheet(
  ctx: Context,
  path: string,
  { dry_run }: { dry_run?: boolean },
): Promise<SheetOutcome> {
  const { drafts, ...problems } = await readIsolated('projectSheet', [path, await listOpenCities(ctx.db)]);
  if (problems.error_count) return { ...noOutcome(), ...problems };
  if (dry_run) return compare(ctx.db, drafts);
  return changeCatalogue(ctx, async (trx) => {
    const project_ids: string[] = [];
    const outcome = await compare(
      trx,
      drafts,
      async (projects) => void project_ids.push(...(await upsertProjects(trx, projects))),
    );
    await emit(trx, 'projects.imported', { ...outcome, project_ids });
    return outcome;
  });
}
