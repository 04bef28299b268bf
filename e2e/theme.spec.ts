import { DARK, LIGHT } from '@rel/domain/palette';
import { button, expect, test } from './fixtures';

const rgbOf = (hex) => `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`;

/** Changes a field in task after task, so that the app renders before each frame. */
function keepRendering(field) {
  const { set: write } = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value');
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    write.call(field, field.value === '9' ? '8' : '9');
    field.dispatchEvent(new Event('input', { bubbles: true }));
    port2.postMessage(null);
  };
  port2.postMessage(null);
}

test('the app follows each switch between light and dark, also while it renders', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('Mobile number').evaluate(keepRendering);
  for (let round = 0; round < 3; round++) {
    for (const [colorScheme, { primary }] of Object.entries({ dark: DARK, light: LIGHT })) {
      await page.emulateMedia({ colorScheme });
      await expect(button(page, 'Send code').locator('..')).toHaveCSS('background-color', rgbOf(primary));
    }
  }
});
