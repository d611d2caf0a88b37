import { idSchema, MAX_NAME_LENGTH } from '@pennant/shared';
import { URL } from 'whatwg-url-minimum';
import * as z from 'zod';

/** Matches a link inside other text, such as the line that the server printed around it. */
const PAIRING_LINK_PATTERN = /pennant:\/\/pair\/?\?[^\s"<>]*/i;

const pairingLinkSchema = z.object({
  url: z.string().min(1),
  code: idSchema,
  machineId: idSchema,
  name: z
    .string()
    .default('')
    .transform((name) => name.slice(0, MAX_NAME_LENGTH)),
});
export type PairingLink = z.infer<typeof pairingLinkSchema>;

export function isPairingLink(text: string): boolean {
  return PAIRING_LINK_PATTERN.test(text);
}

/** Returns null unless `text` holds a complete link. `url` is untrusted and is validated like a typed address. */
export function parsePairingLink(text: string): PairingLink | null {
  const link = PAIRING_LINK_PATTERN.exec(text)?.[0];
  if (!link) return null;
  return pairingLinkSchema.safeParse(Object.fromEntries(new URL(link).searchParams)).data ?? null;
}
