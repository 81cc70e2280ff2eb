import { existsSync } from 'node:fs';
import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { createExpoCommand, runCommand, STDERR_ONLY } from '../tools/commands';
import { type HttpServer, startHttpServer } from '../tools/httpServer';
import { DATA_DIRECTORY } from '../tools/paths';

const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, 'preview');
const INDEX_PATH = path.join(EXPORT_DIRECTORY, 'index.html');

/** Makes a production export of the browser preview. `REUSE_EXPORT=1` keeps the last one. */
export async function exportPreview(): Promise<void> {
  if (process.env.REUSE_EXPORT === '1' && existsSync(INDEX_PATH)) return;
  const expoArguments = ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, 'dev'];
  await runCommand(
    createExpoCommand(expoArguments, { EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com' }),
    STDERR_ONLY,
  );
}

export function startPreviewServer(): Promise<HttpServer> {
  return startHttpServer(
    new Hono().use(serveStatic({ root: EXPORT_DIRECTORY }), serveStatic({ path: INDEX_PATH })),
  );
}
