import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { IDEMPOTENCY_HEADER } from '@rel/domain/api/idempotency';
import { keyHeader } from '@rel/domain/api/inputs';
import type { Request } from 'express';
import type { Context } from '../context';
import type { KeyedRequest } from '../services/accounts';
import { type Upload, validate } from './input';

interface Call {
  ctx: Context;
  request: Request;
  caller: unknown;
  body: unknown;
  file?: Upload;
}

/** The request's Idempotency-Key, with whose it is and what it asks for. */
export async function readIdempotencyKey({
  ctx,
  request,
  caller,
  body,
  file,
}: Call): Promise<KeyedRequest | undefined> {
  const key = request.get(IDEMPOTENCY_HEADER);
  if (key === undefined) return undefined;
  validate(keyHeader, { [IDEMPOTENCY_HEADER]: key });
  const content = createHash('sha256').update(
    JSON.stringify([request.method, request.originalUrl, request.body]),
  );
  if (file) for await (const chunk of createReadStream(file.path)) content.update(chunk as Buffer);
  // A public write belongs to the phone that it names, apart from the keys of that phone's sign-ins.
  const { phone, lead_id, staff } = (caller ?? body ?? {}) as {
    phone?: string;
    lead_id?: string;
    staff?: unknown;
  };
  return {
    caller_digest: ctx.vault.digest(phone ?? lead_id ?? ''),
    key_digest: ctx.vault.digest(`${caller ? 'own' : 'public'} ${key}`),
    by_staff: Boolean(staff),
    request_digest: ctx.vault.digest(content.digest('hex')),
  };
}
