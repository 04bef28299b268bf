import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { invalid } from '@rel/domain/failure';
import { addDays, istDay, istInstant } from '@rel/domain/rules/ist';
import type { Context } from '../../context';
import { transact } from '../../database';
import { emit } from '../../events';
import { isVideoInUse } from '../../models/training/modules';
import { signLink } from '../accounts';

// The first bytes of each container. HEIC photos and QuickTime share MP4's box, but not its brands.
const SIGNATURES = { mp4: /^.{4}ftyp(iso.|mp4.|avc1|M4V )/s, webm: /^.E\xdf\xa3.*webm/s };

export const videoKey = (videoId: string): string => `videos/${videoId}`;

export async function storeVideo(ctx: Context, file: string): Promise<{ video_id: string }> {
  const head = (await buffer(fs.createReadStream(file, { end: 63 }))).toString('latin1');
  const extension = Object.entries(SIGNATURES).find(([, signature]) => signature.test(head))?.[0];
  if (!extension) throw invalid('file', 'Upload an MP4 or WebM video');
  const video_id = `${randomUUID()}.${extension}`;
  await ctx.files.put(videoKey(video_id), fs.createReadStream(file));
  await transact(ctx, (trx) => emit(trx, 'video.uploaded', { video_id }));
  return { video_id };
}

export function requireVideo(ctx: Context, videoId: string): void {
  if (!fs.existsSync(ctx.files.path(videoKey(videoId)))) throw invalid('video_id', 'Upload the video first');
}

export async function dropVideoIfUnused(ctx: Context, videoId: string): Promise<void> {
  if (!(await isVideoInUse(ctx.db, videoId))) await ctx.files.remove(videoKey(videoId));
}

/** The same all day, so that a refreshed list does not restart a video that is playing. */
export function playerLink(ctx: Context, videoId: string, now: string): string {
  return `${signLink(ctx, `/videos/${videoId}`, istInstant(addDays(istDay(now), 2)))}&view=page`;
}
