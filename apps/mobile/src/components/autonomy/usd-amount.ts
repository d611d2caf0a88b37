import { priceOverrideSchema, spendCapSchema } from '@pennant/shared';
import * as z from 'zod';

import { formatUsd } from '../../locales/format';
import { i18n } from '../../locales/i18n';

/** `1,000` and `1.000` are one thousand in some locales and one in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^\d{1,3}([.,]\d{3})+([.,]\d+)?$/;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Accepts a dollar sign and either decimal separator. */
const amountTextSchema = z.string().transform((text, context) => {
  const digits = text.replace('$', '').trim();
  if (DECIMAL_PATTERN.test(digits) && !AMBIGUOUS_PATTERN.test(digits)) {
    return Number(digits.replace(',', '.'));
  }
  context.addIssue(
    i18n.t(GROUPED_PATTERN.test(digits) ? 'autonomy:amount.separator' : 'autonomy:amount.notNumber'),
  );
  return z.NEVER;
});

function createAmountSchema(wireSchema: z.ZodNumber, getTooSmallMessage: () => string) {
  return amountTextSchema.superRefine((amount, context) => {
    const issue = wireSchema.safeParse(amount).error?.issues[0];
    if (issue) {
      context.addIssue(
        issue.code === 'too_small'
          ? getTooSmallMessage()
          : i18n.t('autonomy:amount.tooLarge', { maximum: formatUsd(wireSchema.maxValue ?? 0) }),
      );
    }
  });
}

/** Typed text to a spend cap in USD. Issue messages are translated. */
export const spendCapTextSchema = createAmountSchema(spendCapSchema, () =>
  i18n.t('autonomy:amount.notPositive'),
);

/** Typed text to a price in USD per million tokens. Issue messages are translated. */
export const priceTextSchema = createAmountSchema(priceOverrideSchema.shape.inputUsd, () =>
  i18n.t('autonomy:amount.negative'),
);

/** Text for an input field that the schemas above parse back to `amountUsd`. */
export function formatAmountInput(amountUsd: number): string {
  const text = amountUsd.toFixed(6).replace(/0{1,4}$/, '');
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}
