import path from 'node:path';
import { API_PREFIX } from '@rel/domain/api/paths';
import { LIGHT } from '@rel/domain/palette';
import type { Response } from 'express';
import { PACKAGE_ROOT } from '../config/folders';

/** The build copies pdf.js here. */
const LIBRARY = path.join(PACKAGE_ROOT, 'dist/server/pdfjs');

/** Android's webview shows no PDFs, so this page draws the PDF at its own address with pdf.js. */
export const VIEWER_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Invoice</title>
<style>
  body { margin: 0 auto; padding: 8px; max-width: 900px; background: ${LIGHT.outline}; color: ${LIGHT.text}; font: 16px system-ui }
  canvas { display: block; width: 100%; margin-bottom: 8px }
  p { margin: 48px 16px; text-align: center }
</style>
<main aria-label="Invoice"><p role="status">Loading the invoice…</p></main>
<script type="module" src="${API_PREFIX}/pdf-viewer/viewer.mjs"></script>
</html>`;

const VIEWER_SCRIPT = `
// Twice the screen's pixels stay sharp when pinched to zoom; iOS draws no canvas much wider than the limit.
const PIXELS = Math.min(2400, 2 * devicePixelRatio * Math.max(320, document.querySelector('main').clientWidth));
const status = document.querySelector('[role=status]');
try {
  const { getDocument, GlobalWorkerOptions } = await import('./pdf.min.mjs');
  GlobalWorkerOptions.workerSrc = new URL('./pdf.worker.min.mjs', import.meta.url).href;
  const url = new URL(location.href);
  url.searchParams.delete('view');
  const pdf = await getDocument({ url: url.href, isEvalSupported: false }).promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: PIXELS / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
    canvas.setAttribute('role', 'img');
    canvas.setAttribute('aria-label', (await page.getTextContent()).items.map(({ str }) => str).join(' '));
    status.before(canvas);
  }
  status.remove();
} catch {
  status.textContent = "The invoice couldn't be shown here. Go back and open it again, or use Download PDF.";
}`;

export function sendViewerScript(response: Response, name: string): void {
  response.set('Cache-Control', 'no-cache');
  if (name === 'viewer.mjs') response.type('js').send(VIEWER_SCRIPT);
  else response.sendFile(name, { root: LIBRARY });
}
