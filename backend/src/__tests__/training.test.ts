import fs from 'node:fs';
import { DAY } from '@rel/domain/rules/ist';
import { scoreQuiz } from '@rel/domain/rules/training';
import { addAgent } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';

const VIDEO = fs.readFileSync('backend/src/demo/videos/pitch.mp4');
const QUESTION = { q: 'Sample?', options: ['No', 'Yes'], answer: 1 };

let service, module;
const upload = (content) => service.admin.api('POST /ops/videos', { file: new Blob([content]) });
const create = (changes) =>
  service.admin.api('POST /ops/training', {
    body: { title: 'Sample', topic: 'pitch', quiz: [QUESTION], ...changes },
  });

beforeAll(async () => {
  service = await startTestService();
  module = await create(await upload(VIDEO));
});
afterAll(() => service.stop());

test('the pass mark is 70 %, and a retake never lowers progress', async () => {
  const agent = await addAgent(service);
  const post = (percent) =>
    agent.api('POST /training/{id}/progress', { params: { id: module.id }, body: { percent } });
  expect(await post(69)).toMatchObject({ percent: 69, passed: false });
  expect(await post(70)).toMatchObject({ percent: 70, passed: true });
  expect(await post(10)).toMatchObject({ percent: 70, passed: true });
  expect((await agent.api('GET /training')).items[0].progress.percent).toBe(70);
  expect((await (await addAgent(service)).api('GET /training')).items[0].progress).toBeNull();
  expect(scoreQuiz(Array(23).fill(QUESTION), Array(16).fill(1))).toBe(69);
});

test('watching is progress of its own, and a score for a quiz that has since changed is refused', async () => {
  const agent = await addAgent(service);
  const edited = await create({ video_id: module.video_id });
  const params = { id: edited.id };
  const post = (version) =>
    agent.api('POST /training/{id}/progress', { params, body: { percent: 100, version } });
  await agent.api('PUT /training/{id}/watched', { params });
  const { version } = await service.admin.api('PUT /ops/training/{id}', {
    params,
    body: { ...edited, quiz: [{ ...QUESTION, answer: 0 }] },
  });
  expect((await refusal(post(edited.version))).code).toBe('STALE');
  expect(await agent.api('GET /training/{id}', { params })).toMatchObject({ watched: true, progress: null });
  await post(version);
  expect(await agent.api('GET /training/{id}', { params })).toMatchObject({
    watched: true,
    progress: { passed: true },
  });
});

test('a file that is no video, a missing video and an answer that is no option are refused', async () => {
  expect((await refusal(upload('<html>'))).message).toBe('Upload an MP4 or WebM video');
  expect((await refusal(create({ video_id: `${module.id}.mp4` }))).message).toBe('Upload the video first');
  expect(
    (await refusal(create({ video_id: module.video_id, quiz: [{ ...QUESTION, answer: 2 }] }))).details[0]
      .field,
  ).toBe('quiz.0.answer');
});

test('a video is served in ranges, until its link expires', async () => {
  const file = module.video_url.replace('&view=page', '');
  const part = await fetch(file, { headers: { Range: 'bytes=0-99' } });
  expect([part.status, Buffer.from(await part.arrayBuffer())]).toEqual([206, VIDEO.subarray(0, 100)]);
  await service.clock.advance(2 * DAY);
  expect((await fetch(file)).status).toBe(401);
});

test('a video leaves the disk with the last module that shows it', async () => {
  const [first, second] = [await upload(VIDEO), await upload(VIDEO)];
  const onDisk = () =>
    [first, second].map(({ video_id }) => fs.existsSync(service.ctx.files.path(`videos/${video_id}`)));
  const [one, other] = [await create(first), await create(first)];
  await service.admin.api('DELETE /ops/training/{id}', { params: { id: one.id } });
  expect(onDisk()).toEqual([true, true]);
  await service.admin.api('PUT /ops/training/{id}', {
    params: { id: other.id },
    body: { ...other, ...second },
  });
  expect(onDisk()).toEqual([false, true]);
  await service.admin.api('DELETE /ops/training/{id}', { params: { id: other.id } });
  expect(onDisk()).toEqual([false, false]);
});
