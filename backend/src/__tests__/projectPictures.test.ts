import fs from 'node:fs';
import { smallPicture } from '@rel/domain/rules/projects';
import sharp from 'sharp';
import { addAgent, addProject } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';

let service, agent;
beforeAll(async () => {
  service = await startTestService();
  agent = await addAgent(service);
});
afterAll(() => service.stop());

const plain = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });
const addPicture = (params, content, query = {}) =>
  service.admin.api('POST /ops/projects/{id}/pictures', { params, query, file: new Blob([content]) });
const download = async (path) => Buffer.from(await (await fetch(service.url + path)).arrayBuffer());
const storedFiles = () => fs.readdirSync(service.ctx.files.path('projects')).length;

test('a photo is turned upright, resized, stripped of metadata and cached for good', async () => {
  const project = await addProject(service);
  const taken = plain(3000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Somebody' } });
  const [path] = (await addPicture(project, await taken.jpeg().toBuffer())).photos;
  const { width, height, exif } = await sharp(await download(path)).metadata();
  expect([width, height, exif]).toEqual([1067, 1600, undefined]);
  expect((await fetch(service.url + path, { method: 'HEAD' })).headers.get('cache-control')).toMatch(
    /immutable/,
  );
  const { items } = await agent.api('GET /projects', { query: { limit: 100 } });
  expect(items.find(({ id }) => id === project.id).cover).toBe(smallPicture(path));
});

test.each([
  ['transparent', () => plain(60, 40).ensureAlpha(0).png(), 255],
  ['16-bit grey', () => plain(60, 40, 'grey').toColourspace('grey16').png(), 128],
])('a %s picture keeps its shade on white', async (_kind, make, shade) => {
  const [path] = (await addPicture(await addProject(service), await make().toBuffer())).photos;
  const [red] = await sharp(await download(path))
    .raw()
    .toBuffer();
  expect(Math.abs(red - shade)).toBeLessThan(4);
});

test("even a very busy photo fits a card's budget", async () => {
  const pixels = Buffer.from(Array.from({ length: 300 * 200 * 3 }, (_, at) => (at * at * 7919) % 251));
  const busy = sharp(pixels, { raw: { width: 300, height: 200, channels: 3 } }).resize(1200);
  const [path] = (await addPicture(await addProject(service), await busy.jpeg().toBuffer())).photos;
  expect((await download(smallPicture(path))).length).toBeLessThanOrEqual(14_000);
});

test('photos are ordered, and a file that is removed or replaced is gone', async () => {
  const [params, png] = [await addProject(service), await plain(60, 40).png().toBuffer()];
  await addPicture(params, png);
  await addPicture(params, png);
  const { photos, floor_plans } = await addPicture(params, png, { floor_plan: '2bhk' });
  expect(floor_plans).toMatchObject([{ type: '2 BHK' }]);
  const order = (paths) =>
    service.admin.api('PUT /ops/projects/{id}/photo-order', { params, body: { photos: paths } });
  expect((await order(photos.toReversed())).photos).toEqual(photos.toReversed());
  expect((await refusal(order([photos[0], 'https://example.com/a.png']))).status).toBe(409);

  const name = photos[0].split('/').at(-1);
  const after = await service.admin.api('DELETE /ops/projects/{id}/files/{name}', {
    params: { id: params.id, name },
  });
  expect(after.photos).toEqual([photos[1]]);
  const setBrochure = (text) =>
    service.admin.api('PUT /ops/projects/{id}/brochure', { params, file: new Blob([text]) });
  const [old, fresh] = [await setBrochure('%PDF-1.4 old'), await setBrochure('%PDF-1.4 new')];
  expect(String(await download(fresh.brochure))).toBe('%PDF-1.4 new');
  for (const path of [photos[0], smallPicture(photos[0]), old.brochure])
    expect((await fetch(service.url + path)).status).toBe(404);
  expect((await refusal(setBrochure('<html>'))).status).toBe(400);
});

test('what is no picture, is cut short or is too large is refused and leaves no file', async () => {
  const [project, jpeg] = [await addProject(service), await plain(900, 600).jpeg().toBuffer()];
  await addPicture(project, jpeg);
  const before = storedFiles();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const content of ['', 'text', svg, jpeg.subarray(0, jpeg.length / 2)])
    expect((await refusal(addPicture(project, content))).status).toBe(400);
  const huge = Buffer.from(jpeg);
  // The frame header holds the height and the width.
  huge.writeUInt32BE(0x3000_3000, huge.indexOf('ffc0', 0, 'hex') + 5);
  expect((await refusal(addPicture(project, huge))).status).toBe(413);
  expect((await refusal(addPicture(project, jpeg, { floor_plan: 'Villa' }))).message).toMatch(/no Villa/);
  expect(storedFiles()).toBe(before);
});
