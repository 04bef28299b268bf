import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { API_PREFIX } from '@rel/domain/api/paths';
import { smallPicture } from '@rel/domain/rules/projects';
import type { Context } from '../../context';
import type { Renditions } from '../../uploads/picture';

export const PROJECT_FOLDER = 'projects';

const keyOf = (path: string): string => `${PROJECT_FOLDER}/${posix.basename(path)}`;

/** A name is used once, so that a client may keep its file for good. */
const freshPath = (extension: string): string => `${API_PREFIX}/project-files/${randomUUID()}.${extension}`;

/** Gives the large rendition's path. */
export async function storePicture({ files }: Context, { large, small }: Renditions): Promise<string> {
  const path = freshPath('webp');
  await Promise.all([files.put(keyOf(path), large), files.put(keyOf(smallPicture(path)), small)]);
  return path;
}

export async function storeBrochure({ files }: Context, pdf: Uint8Array): Promise<string> {
  const path = freshPath('pdf');
  await files.put(keyOf(path), pdf);
  return path;
}

export async function removeProjectMedia({ files }: Context, path: string): Promise<void> {
  await Promise.all([path, smallPicture(path)].map((each) => files.remove(keyOf(each))));
}
