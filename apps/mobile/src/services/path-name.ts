/** The last segment of a POSIX path, such as a repository's name. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
