import { hash } from 'node:crypto';

/** Formats a hash of `text` as a version 8 UUID, so that equal inputs name the same row. */
export function deriveUuid(text: string): string {
  return hash('sha256', text).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
