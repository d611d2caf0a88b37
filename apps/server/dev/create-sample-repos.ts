import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { SAMPLE_TASKS } from './sample-tasks';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('sample-repos', import.meta.url));

export interface SampleRepo {
  name: string;
  path: string;
  /** The bare repository that is its `origin`. */
  remotePath: string;
}

/** Creates each sample repository under `homeDirectory`, with one commit that is pushed to a local remote. */
export function createSampleRepos(homeDirectory: string, environment: Record<string, string>): SampleRepo[] {
  return Object.keys(SAMPLE_TASKS).map((name) => {
    const repoPath = path.join(homeDirectory, 'code', name);
    const remotePath = path.join(homeDirectory, '.remotes', `${name}.git`);
    cpSync(path.join(TEMPLATE_DIRECTORY, name), repoPath, { recursive: true });
    for (const args of [
      ['init', '--bare', '--initial-branch=main', remotePath],
      ['init', '--initial-branch=main'],
      ['add', '--all'],
      ['commit', `--message=Start ${name}`],
      ['remote', 'add', 'origin', remotePath],
      ['push', '--set-upstream', 'origin', 'main'],
    ]) {
      execFileSync('git', args, { cwd: repoPath, env: environment, stdio: 'pipe' });
    }
    return { name, path: repoPath, remotePath };
  });
}
