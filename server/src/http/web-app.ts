import express, { Router } from 'express';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build. Any path that is no file is a screen, which the app itself routes. */
export function webApp(directory: string): Router {
  const files = express.static(directory, {
    index: false,
    redirect: false,
    setHeaders(response, path) {
      if (NAMED_BY_CONTENT.test(path)) {
        response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
      }
    },
  });
  return Router()
    .use(files)
    .get(/^(?!\/(_expo|assets)\/)/, (_request, response) => {
      response.sendFile('index.html', {
        root: directory,
        headers: { 'Cache-Control': 'no-cache' },
      });
    });
}
