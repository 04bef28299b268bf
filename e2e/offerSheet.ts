import { addVisit } from '../backend/src/testing/fixtures';
import { eventually } from '../backend/src/testing/harness';

export const sheetOf = (page) => page.getByRole('dialog', { name: 'Site visit offer' });

export const pendingOffer = (agent) => eventually(async () => (await agent.api('GET /offers')).items[0]);

/** Books a visit, and returns the offer that it becomes for `agent`. */
export async function sendOffer(service, agent, visit = {}) {
  await addVisit(service, visit);
  return pendingOffer(agent);
}

/** Stands between a page and its socket. While `silent`, frames vanish and neither end is told. */
export async function tapSocket(page) {
  const wire = { silent: false, connects: 0, received: [], inject: (_frame) => undefined };
  await page.routeWebSocket('**/ws', (app) => {
    const server = app.connectToServer();
    wire.inject = (frame) => app.send(JSON.stringify(frame));
    app.onMessage((frame) => wire.silent || server.send(frame));
    server.onMessage((frame) => {
      if (wire.silent) return;
      app.send(frame);
      wire.received.push(JSON.parse(String(frame)));
      if (wire.received.at(-1).type === 'ready') wire.connects++;
    });
  });
  return wire;
}

/** Notes what the page plays and raises, in `window.alerts`, and lets the real calls through. */
export function recordAlerts() {
  const alerts = (window.alerts = { ringing: false, buzzing: false, tray: new Set() });
  for (const event of ['play', 'pause']) {
    const real = HTMLMediaElement.prototype[event];
    HTMLMediaElement.prototype[event] = function () {
      alerts.ringing = event === 'play';
      alerts.sound = this;
      return real.call(this);
    };
  }
  navigator.vibrate = (pattern) => (alerts.buzzing = pattern !== 0);
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      alerts.tray.add(this);
    }
    close() {
      alerts.tray.delete(this);
      super.close();
    }
  };
}

export const alertsOf = (page) =>
  page.evaluate(() => {
    const { ringing, buzzing, tray } = window.alerts;
    return { ringing, buzzing, tray: [...tray].map(({ title }) => title) };
  });

export function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Doubles the text as a phone does: icons keep their size, and text that is already large grows little. */
export function doubleText(locator) {
  return locator.evaluate((root) => {
    const sizes = [...root.querySelectorAll('[dir=auto]')].map((text) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
      return { text, size: parseFloat(fontSize), line: parseFloat(lineHeight), fontFamily };
    });
    for (const { text, size, line, fontFamily } of sizes) {
      if (fontFamily.includes('material') || text.closest('[role=timer]')) continue;
      const scale = size > 30 || text.tagName === 'H1' ? 1.3 : 2;
      Object.assign(text.style, { fontSize: `${size * scale}px`, lineHeight: `${line * scale}px` });
    }
  });
}
