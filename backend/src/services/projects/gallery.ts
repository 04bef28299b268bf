import fs from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { conflict, invalid, orNotFound } from '@rel/domain/failure';
import type { StaffProject } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { isFileInUse, type ProjectRow, type ProjectUpdate } from '../../models/projects/projects';
import { readIsolated } from '../../uploads/isolated';
import { changeProject, saveProjectChange } from './changes';
import { removeProjectMedia, storeBrochure, storePicture } from './pictures';

const MAX_PICTURES = 30;

const pathsOf = ({
  photos,
  floor_plans,
  brochure,
}: Pick<ProjectRow, 'photos' | 'floor_plans' | 'brochure'>): string[] => [
  ...photos,
  ...floor_plans.map(({ path }) => path),
  ...(brochure ? [brochure] : []),
];

/** Applies a change, then deletes what no project shows any more, `added` too if the change was refused. */
async function changeFiles(
  ctx: Context,
  id: string,
  added: string[],
  change: (row: ProjectRow) => ProjectUpdate,
): Promise<StaffProject> {
  let doubtful = added;
  try {
    let before: string[] = [];
    const project = await changeProject(ctx, id, (trx, row) => {
      before = pathsOf(row);
      return saveProjectChange(trx, row, change(row));
    });
    doubtful = before.filter((path) => !pathsOf(project).includes(path));
    return project;
  } finally {
    for (const path of doubtful) if (!(await isFileInUse(ctx.db, path))) await removeProjectMedia(ctx, path);
  }
}

export async function addPicture(
  ctx: Context,
  id: string,
  upload: string,
  planOf?: string,
): Promise<StaffProject> {
  const path = await storePicture(ctx, await readIsolated('picture', [upload]));
  return changeFiles(ctx, id, [path], ({ photos, floor_plans, configurations }) => {
    if (photos.length + floor_plans.length >= MAX_PICTURES)
      throw conflict('TOO_MANY_PICTURES', `A project has at most ${MAX_PICTURES} pictures. Remove one first`);
    if (!planOf) return { photos: [...photos, path] };
    if (!configurations.some(({ type }) => type === planOf))
      throw invalid('floor_plan', `This project has no ${planOf}`);
    return { floor_plans: JSON.stringify([...floor_plans, { path, type: planOf }]) };
  });
}

export function orderPhotos(ctx: Context, id: string, photos: string[]): Promise<StaffProject> {
  return changeFiles(ctx, id, [], (row) => {
    if (!isDeepStrictEqual(photos.toSorted(), row.photos.toSorted()))
      throw conflict('PHOTOS_CHANGED', "These are not the project's photos as they are now. Try again");
    return { photos };
  });
}

export async function setBrochure(ctx: Context, id: string, upload: string): Promise<StaffProject> {
  const pdf = await fs.readFile(upload);
  if (pdf.toString('latin1', 0, 5) !== '%PDF-') throw invalid('file', 'A brochure must be a PDF');
  const brochure = await storeBrochure(ctx, pdf);
  return changeFiles(ctx, id, [brochure], () => ({ brochure }));
}

export function removeProjectFile(ctx: Context, id: string, name: string): Promise<StaffProject> {
  return changeFiles(ctx, id, [], (row) => {
    const gone = orNotFound(
      pathsOf(row).find((path) => path.endsWith(`/${name}`)),
      'File',
    );
    return {
      photos: row.photos.filter((path) => path !== gone),
      floor_plans: JSON.stringify(row.floor_plans.filter(({ path }) => path !== gone)),
      brochure: row.brochure === gone ? null : row.brochure,
    };
  });
}
