import { cp, mkdir, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { ChangedFile } from '@pennant/shared';

import type { GitClient } from '../git/git-client';
import { type FilePatch, readFilePatches } from './read-file-patches';
import { parseChangedFiles } from './parse-changed-files';

const DIFF_ARGUMENTS = ['diff-tree', '-r', '--find-renames'];

/**
 * Records the files of a worktree as git trees. The index and the new objects live in
 * `storageDirectory`, so the user's repository gains no object, ref or staged change.
 */
export class SnapshotRepository {
  private constructor(
    private readonly git: GitClient,
    private readonly worktree: string,
    private readonly worktreeIndexPath: string,
    private readonly environment: { GIT_INDEX_FILE: string } & Record<string, string>,
  ) {}

  static async open(git: GitClient, worktree: string, storageDirectory: string): Promise<SnapshotRepository> {
    const gitPaths = await git.runGit(worktree, [
      'rev-parse',
      '--git-path',
      'index',
      '--git-path',
      'objects',
    ]);
    const [indexPath = '', objectDirectory = ''] = gitPaths.split('\n');
    await mkdir(join(storageDirectory, 'objects'), { recursive: true });
    return new SnapshotRepository(git, worktree, resolve(worktree, indexPath), {
      GIT_INDEX_FILE: join(storageDirectory, 'index'),
      GIT_OBJECT_DIRECTORY: join(storageDirectory, 'objects'),
      // Quoted, because an unquoted colon separates two directories.
      GIT_ALTERNATE_OBJECT_DIRECTORIES: JSON.stringify(resolve(worktree, objectDirectory)),
    });
  }

  /** Resolves with the tree of all tracked and untracked files that are not ignored. */
  async writeTree(): Promise<string> {
    await this.clearIndex();
    if (existsSync(this.worktreeIndexPath)) {
      // The worktree's index lets git skip unchanged files. Its timestamp tells git which entries to trust.
      await cp(this.worktreeIndexPath, this.environment.GIT_INDEX_FILE, { preserveTimestamps: true });
    }
    // Exit code 1 reports an unreadable file or an empty nested repository, with all other files added.
    await this.git.runGit(this.worktree, ['-c', 'core.safecrlf=false', 'add', '--all', '--ignore-errors'], {
      environment: this.environment,
      allowedExitCodes: [1],
    });
    return this.runGit(['write-tree']);
  }

  /** Resolves with `tree`, in which each of `paths` is replaced by its version in `sourceTree`. */
  async replacePaths(tree: string, sourceTree: string, paths: string[]): Promise<string> {
    const pathSet = new Set(paths);
    const sourceEntries = await this.listRecords(['ls-tree', '-r', '-z', sourceTree]);
    const replacements = sourceEntries.filter((entry) => pathSet.has(entry.slice(entry.indexOf('\t') + 1)));
    const removals = paths.map((path) => `0 ${'0'.repeat(tree.length)}\t${path}`);
    await this.clearIndex();
    await this.runGit(['read-tree', tree]);
    await this.runGit(['update-index', '-z', '--index-info'], [...removals, ...replacements, ''].join('\0'));
    return this.runGit(['write-tree']);
  }

  listChangedPaths(oldTree: string, newTree: string): Promise<string[]> {
    return this.listRecords(['diff-tree', '-r', '-z', '--name-only', oldTree, newTree]);
  }

  async diffTrees(oldTree: string, newTree: string): Promise<(ChangedFile & FilePatch)[]> {
    const [records, patches] = await Promise.all([
      this.listRecords([...DIFF_ARGUMENTS, '-z', '--raw', '--numstat', oldTree, newTree]),
      this.git.runProgram(
        'git',
        this.worktree,
        [...DIFF_ARGUMENTS, '--patch', oldTree, newTree],
        readFilePatches,
        {
          environment: this.environment,
        },
      ),
    ]);
    // Both commands list the files in the same order.
    return parseChangedFiles(records).map((file, index) => ({
      hunks: [],
      isTruncated: false,
      ...file,
      ...patches[index],
    }));
  }

  /** The lock file remains when the server is killed during a snapshot. */
  private async clearIndex(): Promise<void> {
    await rm(this.environment.GIT_INDEX_FILE, { force: true });
    await rm(`${this.environment.GIT_INDEX_FILE}.lock`, { force: true });
  }

  private runGit(args: string[], input?: string): Promise<string> {
    return this.git.runGit(this.worktree, args, { environment: this.environment, input });
  }

  private listRecords(args: string[]): Promise<string[]> {
    return this.git.listGitRecords(this.worktree, args, { environment: this.environment });
  }
}
