<!doctype html>
<!-- Android's webview shows no PDFs, so this page draws the PDF at its own address with pdf.js. -->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Invoice</title>
  <style>
    body {
      margin: 0 auto;
      padding: 8px;
      max-width: 900px;
      background: gainsboro;
      font: 16px system-ui;
    }
    canvas {
      display: block;
      width: 100%;
      margin-bottom: 8px;
    }
    p {
      margin: 48px 16px;
      text-align: center;
    }
  </style>
  <main aria-label="Invoice"><p role="status">Loading the invoice…</p></main>
  <script type="module" src="/api/v1/pdf-viewer/viewer.mjs"></script>
</html>
