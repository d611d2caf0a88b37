import { MAX_NAME_LENGTH } from '@pennant/shared';
import * as z from 'zod';

import type { ServerInput } from '../../hooks/use-save-server';
import { i18n } from '../../locales/i18n';
import { getDefaultServerName, parseServerAddress } from '../../services/server-address';

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
const HEADER_VALUE_PATTERN = /^[ -~]+$/;
const RESERVED_HEADER_NAMES = ['authorization', 'host', 'content-type', 'content-length'];

const addressSchema = z.string().transform((text, context) => {
  const { baseUrl, error } = parseServerAddress(text);
  if (error) context.addIssue(i18n.t(`onboarding:form.addressError.${error}`));
  return baseUrl ?? z.NEVER;
});

const tokenSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/^(authorization:\s*)?bearer\s+/i, ''))
  .regex(/^[!-~]*$/, { error: () => i18n.t('onboarding:form.tokenInvalid') });

const headerSchema = z.object({
  name: z
    .string()
    .trim()
    .overwrite((name) => name.replace(/:$/, '')),
  value: z.string().trim(),
});

function getHeaderNameError(name: string, earlierNames: string[]) {
  if (!HEADER_NAME_PATTERN.test(name)) return 'nameInvalid';
  if (RESERVED_HEADER_NAMES.includes(name)) return 'nameReserved';
  return earlierNames.includes(name) ? 'nameRepeated' : null;
}

const headersSchema = z.array(headerSchema).superRefine((headers, context) => {
  const lowercaseNames = headers.map(({ name }) => name.toLowerCase());
  headers.forEach(({ name, value }, index) => {
    if (name === '' && value === '') return;
    const nameError = getHeaderNameError(name.toLowerCase(), lowercaseNames.slice(0, index));
    if (nameError) {
      context.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: i18n.t(`onboarding:headers.${nameError}`),
      });
    }
    if (!HEADER_VALUE_PATTERN.test(value)) {
      context.addIssue({
        code: 'custom',
        path: [index, 'value'],
        message: i18n.t('onboarding:headers.valueInvalid'),
      });
    }
  });
});

/** Typed text to a `ServerInput`. Issue messages are translated. */
export const serverFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .max(MAX_NAME_LENGTH, {
        error: () => i18n.t('onboarding:form.nameTooLong', { maximum: MAX_NAME_LENGTH }),
      }),
    address: addressSchema,
    token: tokenSchema,
    headers: headersSchema,
  })
  .transform(({ name, address, token, headers }): ServerInput => ({
    name: name || getDefaultServerName(address),
    baseUrl: address,
    token: token || null,
    headers: Object.fromEntries(
      headers.filter((header) => header.name !== '').map((header) => [header.name, header.value]),
    ),
  }));

export type ServerFormValues = z.input<typeof serverFormSchema>;

export function getServerFormValues({ name, baseUrl, token, headers }: ServerInput): ServerFormValues {
  return {
    name,
    address: baseUrl,
    token: token ?? '',
    headers: Object.entries(headers).map(([headerName, value]) => ({ name: headerName, value })),
  };
}
