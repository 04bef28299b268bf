import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { API_PREFIX } from '@rel/domain/api/paths';
import { smallPicture } from '@rel/domain/rules/projects';
import type { Sharp } from 'sharp';
import type { Context } from '../../context';

export const PROJECT_FOLDER = 'projects';
const LARGE = { pixels: 1600, quality: 80 };
/** Twenty cards with their pictures must fit 300 KB, so a busy photo steps down until it is light enough. */
const SMALL_BYTES = 14_000;
const SMALL_STEPS = [
  { pixels: 600, quality: 55 },
  { pixels: 520, quality: 45 },
  { pixels: 440, quality: 40 },
  { pixels: 360, quality: 35 },
  { pixels: 280, quality: 30 },
  { pixels: 200, quality: 30 },
];

const keyOf = (path: string): string => `${PROJECT_FOLDER}/${posix.basename(path)}`;

/** A name is used once, so that a client may keep its file for good. */
const freshPath = (extension: string): string => `${API_PREFIX}/project-files/${randomUUID()}.${extension}`;

function render(picture: Sharp, { pixels, quality }: typeof LARGE): Promise<Buffer> {
  return picture
    .clone()
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ quality, effort: 2 })
    .toBuffer();
}

async function renderSmall(picture: Sharp): Promise<Buffer> {
  let small: Buffer = Buffer.alloc(0);
  for (const step of SMALL_STEPS) {
    small = await render(picture, step);
    if (small.length <= SMALL_BYTES) break;
  }
  return small;
}

export interface Renditions {
  large: Buffer;
  small: Buffer;
}

/** Neither carries any of the source's metadata. */
export async function toRenditions(picture: Sharp): Promise<Renditions> {
  const [large, small] = await Promise.all([render(picture, LARGE), renderSmall(picture)]);
  return { large, small };
}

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
