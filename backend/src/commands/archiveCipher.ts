import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { StartupError } from '../config/settings';

// An archive is MAGIC, a salt, a key check, the ciphertext, and an HMAC-SHA-256 of all before it.
// Not GCM, which takes at most 64 GB in one message.
const CIPHER = 'aes-256-ctr';
const MAGIC = Buffer.from('real-estate-lead backup 1\n');
const FIELD_BYTES = 32;
const HEADER_BYTES = MAGIC.length + 2 * FIELD_BYTES;
/** The salt gives each archive keys of its own, so the counter may start at zero. */
const COUNTER = Buffer.alloc(16);

const derive = (dataKey: string, salt: Buffer, purpose: string): Buffer =>
  Buffer.from(hkdfSync('sha256', dataKey, salt, `backup ${purpose}`, FIELD_BYTES));

export async function* encryptArchive(plain: AsyncIterable<Buffer>, dataKey: string): AsyncGenerator<Buffer> {
  const salt = randomBytes(FIELD_BYTES);
  const cipher = createCipheriv(CIPHER, derive(dataKey, salt, 'cipher'), COUNTER);
  const mac = createHmac('sha256', derive(dataKey, salt, 'mac'));
  const signed = (bytes: Buffer): Buffer => (mac.update(bytes), bytes);
  yield signed(Buffer.concat([MAGIC, salt, derive(dataKey, salt, 'check')]));
  for await (const chunk of plain) yield signed(cipher.update(chunk));
  yield mac.digest();
}

/** The archive's .tar.gz. None of it is given before the whole file is known to be unaltered. */
export async function* decryptArchive(file: string, dataKey: string): AsyncGenerator<Buffer> {
  const read = (start: number, end: number): fs.ReadStream =>
    fs.createReadStream(file, { start, end: end - 1 });
  const header = await buffer(read(0, HEADER_BYTES));
  // Release 0.1.0 did not encrypt.
  if (!header.subarray(0, MAGIC.length).equals(MAGIC)) return yield* fs.createReadStream(file);
  const macAt = fs.statSync(file).size - FIELD_BYTES;
  if (macAt <= HEADER_BYTES) throw new Error('it is cut short');
  const salt = header.subarray(MAGIC.length, -FIELD_BYTES);
  if (!derive(dataKey, salt, 'check').equals(header.subarray(-FIELD_BYTES)))
    throw new StartupError(`DATA_KEY is not the key that ${file} was written with.`);
  const mac = createHmac('sha256', derive(dataKey, salt, 'mac'));
  for await (const chunk of read(0, macAt)) mac.update(chunk);
  if (!timingSafeEqual(mac.digest(), await buffer(read(macAt, macAt + FIELD_BYTES))))
    throw new Error('it is cut short or altered');
  const decipher = createDecipheriv(CIPHER, derive(dataKey, salt, 'cipher'), COUNTER);
  for await (const chunk of read(HEADER_BYTES, macAt)) yield decipher.update(chunk);
}
