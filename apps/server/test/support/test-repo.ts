import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { createTemporaryDirectory } from './temporary-directory';
import { createTestEnvironment } from './test-environment';

interface TestRepoOptions {
  /** Usually the server's `homeDirectory`, which is its repository root. */
  parentDirectory?: string;
  name?: string;
  /** The contents of the first commit, by relative path. Null leaves the repository without commits. */
  files?: Record<string, string> | null;
  /** Adds a bare repository as `origin`, and pushes `main` to it. */
  hasRemote?: boolean;
}

export function createTestRepo({
  parentDirectory = createTemporaryDirectory(),
  name = 'project',
  files = { 'README.md': '# Project\n' },
  hasRemote = false,
}: TestRepoOptions = {}) {
  const path = join(parentDirectory, name);
  const remotePath = join(parentDirectory, '.remotes', `${name}.git`);
  const env = createTestEnvironment(parentDirectory);

  function runGit(...gitArguments: string[]): string {
    return execFileSync('git', gitArguments, { cwd: path, env, encoding: 'utf8', stdio: 'pipe' }).trim();
  }

  function writeFiles(contentsByPath: Record<string, string | Buffer>): void {
    for (const [relativePath, contents] of Object.entries(contentsByPath)) {
      mkdirSync(dirname(join(path, relativePath)), { recursive: true });
      writeFileSync(join(path, relativePath), contents);
    }
  }

  function commitFiles(contentsByPath: Record<string, string | Buffer>, message = 'Update files'): void {
    writeFiles(contentsByPath);
    runGit('add', '--all');
    runGit('commit', '--allow-empty', '--message', message);
  }

  mkdirSync(path, { recursive: true });
  runGit('init', '--initial-branch=main');
  if (files) {
    commitFiles(files, 'Initial commit');
  }
  if (hasRemote) {
    runGit('init', '--bare', '--initial-branch=main', remotePath);
    runGit('remote', 'add', 'origin', remotePath);
    runGit('push', '--set-upstream', 'origin', 'main');
  }
  return { path, remotePath, runGit, writeFiles, commitFiles };
}
