// Twice the screen's pixels stay sharp when pinched to zoom; iOS draws no canvas much wider than the limit.
const PIXELS = Math.min(
  2400,
  2 * devicePixelRatio * Math.max(320, document.querySelector('main').clientWidth),
);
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
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvas, viewport }).promise;
    canvas.setAttribute('role', 'img');
    canvas.setAttribute('aria-label', (await page.getTextContent()).items.map(({ str }) => str).join(' '));
    status.before(canvas);
  }
  status.remove();
} catch {
  status.textContent = "The invoice couldn't be shown here. Go back and open it again, or use Download PDF.";
}
