import { randomBytes } from 'node:crypto';

import slugify from 'slugify';

const STOP_WORD_PATTERN = /^(a|an|and|are|by|can|for|i|in|is|it|of|on|please|so|that|the|this|to|with|you)$/;
const MAX_WORD_COUNT = 4;
const MAX_SLUG_LENGTH = 40;

/** Returns the prompt's first significant words and a random suffix, such as `fix-checkout-rounding-3fa91c`. */
export function createBranchName(prompt: string): string {
  const spacedPrompt = prompt.slice(0, 500).replace(/[/._\\]/g, ' ');
  const words = slugify(spacedPrompt, { lower: true, strict: true })
    .split('-')
    .filter((word) => !STOP_WORD_PATTERN.test(word))
    .slice(0, MAX_WORD_COUNT);
  const slug = words.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');
  return `${slug || 'session'}-${randomBytes(3).toString('hex')}`;
}
