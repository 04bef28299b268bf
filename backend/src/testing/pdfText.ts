import assert from 'node:assert/strict';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The text and page count of the PDF at `url`, as a reader that shares no code with its writer finds them. */
export async function readPdf(url) {
  const response = await fetch(url);
  assert.equal(response.headers.get('content-type'), 'application/pdf');
  const pdf = await getDocument({ data: new Uint8Array(await response.arrayBuffer()) }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  const pages = pdf.numPages;
  await pdf.destroy();
  return {
    pages,
    text: items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' '),
  };
}
