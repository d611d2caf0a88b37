import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { BUNDLE_OPTIONS } from './bundle-options.js';

const outputDirectory = join(import.meta.dirname, 'dist');

const { outputFiles } = await build({
  ...BUNDLE_OPTIONS,
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/cli.ts'],
  outdir: outputDirectory,
  write: false,
});

// A running server loads chunks on demand, so no file is deleted or rewritten in place. Chunk names hold a
// content hash, and cli.js, which refers to them, is replaced last.
const isEntry = (file) => file.path === join(outputDirectory, 'cli.js');
mkdirSync(outputDirectory, { recursive: true });
for (const { path, contents } of outputFiles.toSorted((left, right) => isEntry(left) - isEntry(right))) {
  if (!existsSync(path) || !readFileSync(path).equals(contents)) {
    writeFileSync(`${path}.${process.pid}`, contents);
    renameSync(`${path}.${process.pid}`, path);
  }
}
