import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { createConnectMiddleware, loadConfig } from 'metro';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
const BUNDLE_PATH = '/dev/preview/main.bundle?platform=web&dev=true';

interface PreviewServerOptions {
  /** 0 takes a free port. */
  port: number;
  /** The API that the pages use unless their URL has an `apiPort` parameter. */
  apiPort?: number;
}

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the app for a browser, and resolves once its bundle is built. */
export async function startPreviewServer({
  port,
  apiPort,
}: PreviewServerOptions): Promise<PreviewServer> {
  const app = express();
  const httpServer = app.listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  const metro = await createConnectMiddleware(
    await loadConfig({
      config: path.join(import.meta.dirname, 'preview/metro.config.cjs'),
    }),
  );
  app.get('/settings.js', (_request, response) => {
    response
      .type('js')
      .send(
        `globalThis.apiUrl = 'http://127.0.0.1:' + (new URLSearchParams(location.search).get('apiPort') ?? ${apiPort});`,
      );
  });
  app.get('/app.js', (_request, response) => response.redirect(BUNDLE_PATH));
  app.use(express.static(path.join(import.meta.dirname, 'preview/public')));
  app.use(
    '/app-assets',
    express.static(path.join(REPOSITORY_ROOT, 'app/assets')),
  );
  app.use(
    '/canvaskit',
    express.static(
      path.join(REPOSITORY_ROOT, 'node_modules/canvaskit-wasm/bin/full'),
    ),
  );
  app.use(metro.middleware);

  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const bundleResponse = await fetch(url + BUNDLE_PATH);
  const bundleText = await bundleResponse.text();
  if (!bundleResponse.ok) {
    console.error(
      `The preview bundle failed to build: ${JSON.parse(bundleText).message}`,
    );
  }

  return {
    url,
    async close() {
      httpServer.closeAllConnections();
      httpServer.close();
      await metro.end();
    },
  };
}
