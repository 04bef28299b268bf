import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { refusal } from '../../testing/harness';
import { scratchFolder } from '../../testing/processes';
import { readIsolated } from '../isolated';

const folder = scratchFolder();
afterAll(() => fs.rmSync(folder, { recursive: true }));

test('memory outside the JavaScript heap counts towards the limit', async () => {
  const photo = path.join(folder, 'photo');
  await sharp({ create: { width: 8160, height: 6120, channels: 3, background: 'teal' } })
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toFile(photo);
  expect(await refusal(readIsolated('picture', [photo], { memoryMb: 200, seconds: 50 }))).toMatchObject({
    status: 413,
    message: 'The file needs more than 200 MB of memory to read. Save it smaller',
  });
  expect((await sharp((await readIsolated('picture', [photo])).large).metadata()).width).toBe(1600);
});

test('a read that never ends is stopped, and frees its place for the next', async () => {
  const endless = path.join(folder, 'pipe');
  execFileSync('mkfifo', [endless]);
  const read = () => refusal(readIsolated('register', [endless], { memoryMb: 600, seconds: 0.5 }));
  expect(await Promise.all([read(), read(), read()])).toMatchObject(
    Array(3).fill({ status: 413, message: expect.stringMatching(/more than 0.5 seconds/) }),
  );
});

test("a reader's own fault is not blamed on the file", async () => {
  const { status, message } = await refusal(readIsolated('register', [path.join(folder, 'missing')]));
  expect([status, message]).toEqual([undefined, expect.stringMatching(/ENOENT/)]);
});
