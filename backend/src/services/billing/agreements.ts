import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import type { OpsBooking } from '@rel/domain/api/billing';
import { invalid, notFound } from '@rel/domain/failure';
import type { Context } from '../../context';
import { transact } from '../../database';
import { emit } from '../../events';
import { findBooking, updateBooking } from '../../models/billing/bookings';
import { lockBooking } from './bookings';
import { describeOpsBooking } from './bookingViews';

// The type comes from the content, since the file is served back under it.
const FIRST_BYTES = { pdf: '%PDF-', jpg: '\xff\xd8\xff', png: '\x89PNG' };

/** Replaces any earlier document. */
export async function attachDocument(ctx: Context, id: string, uploadPath: string): Promise<OpsBooking> {
  const content = await fs.readFile(uploadPath);
  const head = content.toString('latin1', 0, 8);
  const extension = Object.entries(FIRST_BYTES).find(([, bytes]) => head.startsWith(bytes))?.[0];
  if (!extension) throw invalid('file', 'Attach the agreement as a PDF, JPEG or PNG');
  const document_key = `agreements/${randomUUID()}.${extension}`;
  await ctx.files.put(document_key, content);
  const replaced = await transact(ctx, async (trx) => {
    const booking = await lockBooking(trx, id);
    await emit(trx, 'booking.document_attached', {
      booking: await updateBooking(trx, id, { document_key }),
    });
    return booking.document_key;
  }).catch(async (error: unknown) => {
    await ctx.files.remove(document_key);
    throw error;
  });
  if (replaced) await ctx.files.remove(replaced);
  return describeOpsBooking(ctx, id);
}

export async function findDocumentKey(ctx: Context, bookingId: string): Promise<string> {
  const key = (await findBooking(ctx.db, bookingId))?.document_key;
  if (!key) throw notFound('Document');
  return key;
}
