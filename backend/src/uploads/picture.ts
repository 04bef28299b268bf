import { Failure, invalid } from '@rel/domain/failure';
import sharp, { type Sharp } from 'sharp';

const MAX_MEGAPIXELS = 64;
const PICTURE_FORMATS = ['jpeg', 'png', 'webp'];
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

const shrink = (picture: Sharp, pixels: number): Sharp =>
  picture
    .clone()
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });

const render = (picture: Sharp, { pixels, quality }: typeof LARGE): Promise<Buffer> =>
  shrink(picture, pixels).webp({ quality, effort: 2 }).toBuffer();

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

export async function readPicture(path: string): Promise<Renditions> {
  const unreadable = (): never => {
    throw invalid('file', 'This is not a whole JPEG, PNG or WebP picture');
  };
  const picture = sharp(path, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await picture.metadata().catch(unreadable);
  if (!PICTURE_FORMATS.includes(format)) unreadable();
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Failure(413, 'TOO_LARGE', `The picture has more than ${MAX_MEGAPIXELS} megapixels`);
  // Decoded once: a progressive JPEG takes six bytes a pixel each time.
  const { data, info } = await shrink(picture, LARGE.pixels)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return toRenditions(sharp(data, { raw: info }));
}
