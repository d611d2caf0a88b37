import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { rspack } from '@rspack/core';
import sirv from 'sirv';

import { createPreviewConfig } from '../../apps/mobile/dev/preview/preview-config.mts';

export interface RunningPreview {
  url: string;
  close(): Promise<void>;
}

async function buildPreview(outputDirectory: string): Promise<void> {
  const compiler = rspack({ ...createPreviewConfig('production'), output: { path: outputDirectory } });
  const stats = await promisify(compiler.run.bind(compiler))();
  const errorReport = stats?.hasErrors() && stats.toString('errors-only');
  await promisify(compiler.close.bind(compiler))();
  if (errorReport) throw new Error(`The preview build failed:\n${errorReport}`);
}

/** Builds the preview into a temporary directory and serves it on a free loopback port. */
export async function startPreview(): Promise<RunningPreview> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pennant-preview-'));
  await buildPreview(outputDirectory);

  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
