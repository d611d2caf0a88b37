import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

const outputDirectory = join(import.meta.dirname, 'dist');

const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/cli.ts'],
  outdir: outputDirectory,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  // Identifiers are kept for stack traces.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  // These load binaries relative to their own files.
  external: ['@anthropic-ai/claude-agent-sdk', '@lydell/node-pty', 'better-sqlite3'],
  // Bundled CommonJS packages require Node's built-in modules.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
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
