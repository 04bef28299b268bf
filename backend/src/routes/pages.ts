import express, { type RequestHandler, Router } from 'express';
import { APP_BUILD, CONSOLE_BUILD } from '../config/folders';

const HASHED_FILES = /[\\/](_expo|assets)[\\/]/;

function files(root: string): RequestHandler {
  return express.static(root, {
    index: false,
    redirect: false,
    setHeaders: (response, file) => {
      if (HASHED_FILES.test(file.slice(root.length)))
        response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
    },
  });
}

function page(root: string, name: string): RequestHandler {
  return (_request, response) => response.sendFile(name, { root, headers: { 'Cache-Control': 'no-cache' } });
}

/** The web builds. A path with no file extension is a screen, so it gets its page. */
export function pagesRouter(): Router {
  return Router()
    .use('/ops', files(CONSOLE_BUILD))
    .get(/^\/ops(\/[^.]*)?$/, page(CONSOLE_BUILD, 'index.html'))
    .get(['/chat', '/enquiry', '/privacy'], page(CONSOLE_BUILD, 'buyer.html'))
    .use(files(APP_BUILD))
    .get(/^\/(?!api\/)[^.]*$/, page(APP_BUILD, 'index.html'));
}
