import fs from 'node:fs';
import { createRequire } from 'node:module';
import { test as base, expect } from '@playwright/test';
import { startTestService } from '../backend/src/testing/harness';
import { DESK, PHONE, signedInStorage } from './browser';

export { expect };

const AXE = fs.readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

export const test = base.extend({
  /** What `startTestService` is given; set it with `test.use`. */
  assembly: [{}, { option: true }],

  service: async ({ assembly }, use) => {
    const service = await startTestService(assembly);
    await use(service);
    await service.stop();
  },

  /** Opens a page in a browser of its own. An uncaught error or a request to an outside host fails the test. */
  open: async ({ browser, service }, use) => {
    const [contexts, faults] = [[], []];
    await use(async (user, { path, before, ...options }) => {
      const storageState = user ? await signedInStorage(service, user) : undefined;
      const context = await browser.newContext({ baseURL: service.url, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1' && !service.ctx.settings.MAPBOX_TOKEN)
          faults.push(request.url());
      });
      const page = await context.newPage();
      await before?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  /** The app on a phone near Whitefield, signed in as `agent` unless that is null. `before` gets the page before it loads. */
  openApp: ({ open }, use) => use((agent, options) => open(agent, { ...PHONE, path: '/', ...options })),

  /** The console, signed in as the admin. */
  openConsole: ({ open, service }, use) =>
    use((path = '', options) => open(service.admin, { ...DESK, path: `/ops${path}`, ...options })),
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A page fetches everything again when its socket connects, which would race a test of any other cause. */
export const blockSocket = (page) => page.routeWebSocket('**/ws', () => undefined);

export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function violationsOn(page) {
  // Loading axe costs more than running it, so each page loads it once.
  for (const frame of page.frames())
    if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(AXE);
  return page.evaluate(async () => {
    // A page hears of a new scheme in its next frame, and then fades to it.
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    for (const fade of document.getAnimations()) if (fade instanceof CSSTransition) fade.finish();
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  });
}

/** Set SHOTS to a folder to keep a picture of each screen that passes through here. */
export async function expectAccessible(page, name) {
  // Paper lightens a button under the pointer, and a phone has no pointer.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // A sheet or dialog may still be fading in, and contrast is only right once it settles.
    await expect.poll(() => violationsOn(page), { message: `${name} in ${colorScheme}` }).toEqual([]);
    if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}-${colorScheme}.png` });
  }
}
