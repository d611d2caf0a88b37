import { lstatSync, readlinkSync, type Stats } from 'node:fs';
import path from 'node:path';

const MAX_SYMLINK_COUNT = 40;

/** Returns undefined when `absolutePath` is missing or inaccessible. */
export function getFileStats(absolutePath: string): Stats | undefined {
  try {
    return lstatSync(absolutePath, { throwIfNoEntry: false });
  } catch {
    return undefined;
  }
}

/**
 * Resolves `absolutePath` as the kernel does: each symbolic link is followed before a later `..` applies.
 * Unlike `realpath`, it accepts missing files and dangling links, which a write would create.
 * `physicalDirectory` is known to contain no link, which saves resolving it again.
 */
export function resolvePhysicalPath(absolutePath: string, physicalDirectory = '/'): string {
  let resolvedPath = isInside(physicalDirectory, absolutePath) ? physicalDirectory : '/';
  const pendingSegments = absolutePath.slice(resolvedPath.length).split('/').reverse();
  let symlinkCount = 0;
  for (let segment = pendingSegments.pop(); segment !== undefined; segment = pendingSegments.pop()) {
    const nextPath = path.join(resolvedPath, segment);
    // Links under /proc depend on the process that follows them.
    if (nextPath.startsWith('/proc/') || !getFileStats(nextPath)?.isSymbolicLink()) {
      resolvedPath = nextPath;
      continue;
    }
    if (++symlinkCount > MAX_SYMLINK_COUNT) {
      throw new Error(`absolutePath has more than ${MAX_SYMLINK_COUNT} symbolic links`);
    }
    const target = readlinkSync(nextPath);
    if (path.isAbsolute(target)) resolvedPath = '/';
    pendingSegments.push(...target.split('/').reverse());
  }
  return resolvedPath;
}

export function isInside(directory: string, absolutePath: string): boolean {
  return absolutePath === directory || absolutePath.startsWith(directory === '/' ? '/' : `${directory}/`);
}
