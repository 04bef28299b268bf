import { addSampleProjects } from '../demo/projects';
import { addAgent } from '../testing/fixtures';
import { startTestService } from '../testing/harness';

test('the samples say that they are samples, and their first page is light', async () => {
  const service = await startTestService();
  try {
    const samples = await addSampleProjects(service.ctx);
    expect(samples.filter(({ name }) => name.endsWith('(sample)'))).toHaveLength(40);
    const page = await (await addAgent(service)).api('GET /projects');
    let bytes = 0;
    for (const { cover } of page.items) {
      const picture = await (await fetch(service.url + cover)).blob();
      expect(picture.type).toBe('image/webp');
      bytes += picture.size;
    }
    expect(bytes + JSON.stringify(page).length).toBeLessThan(300_000);
    expect(await (await fetch(service.url + samples[0].brochure)).text()).toMatch(/^%PDF-/);
  } finally {
    await service.stop();
  }
});
