import { readFileSync, statSync } from 'node:fs';

const MAX_FILE_BYTES = 2 * 1024 * 1024;

/** Returns null for a file that is missing, unreadable, too large to compare, or not a regular file. */
export function readTextFile(filePath: string): string | null {
  try {
    const stats = statSync(filePath);
    return stats.isFile() && stats.size <= MAX_FILE_BYTES ? readFileSync(filePath, 'utf8') : null;
  } catch {
    return null;
  }
}
