import * as z from 'zod';

import { emptyResponseSchema, idSchema } from './primitives';

/** `inputTokens` excludes the two cache counts. */
export const tokenCountsSchema = z.object({
  inputTokens: z.int(),
  outputTokens: z.int(),
  cacheReadTokens: z.int(),
  cacheWriteTokens: z.int(),
});
export type TokenCounts = z.infer<typeof tokenCountsSchema>;

export const usageRecordSchema = tokenCountsSchema.extend({
  machineId: idSchema,
  repo: z.string(),
  model: z.string(),
  /** Calendar day in the server's time zone. */
  day: z.iso.date(),
  costUsd: z.number(),
});
export type UsageRecord = z.infer<typeof usageRecordSchema>;

const unitPriceSchema = z.number().min(0).max(100_000);

/** Prices are in USD per million tokens. */
export const priceOverrideSchema = z.object({
  model: idSchema,
  inputUsd: unitPriceSchema,
  outputUsd: unitPriceSchema,
  cacheReadUsd: unitPriceSchema,
  cacheWriteUsd: unitPriceSchema,
});
export type PriceOverride = z.infer<typeof priceOverrideSchema>;

export const modelPriceSchema = priceOverrideSchema.extend({ source: z.enum(['library', 'user']) });
export type ModelPrice = z.infer<typeof modelPriceSchema>;

export const usageReportSchema = z.object({
  records: z.array(usageRecordSchema),
  /** One entry for each model that was used or overridden. A model without a price has none. */
  prices: z.array(modelPriceSchema),
});
export type UsageReport = z.infer<typeof usageReportSchema>;

const usageQuerySchema = z.object({ days: z.coerce.number().int().min(1).max(366).default(30) });
const priceQuerySchema = z.object({ model: idSchema });

export const USAGE_ENDPOINTS = {
  getUsage: { method: 'GET', path: '/usage', query: usageQuerySchema, response: usageReportSchema },
  savePriceOverride: {
    method: 'PUT',
    path: '/prices',
    body: priceOverrideSchema,
    response: modelPriceSchema,
  },
  deletePriceOverride: {
    method: 'DELETE',
    path: '/prices',
    query: priceQuerySchema,
    status: 204,
    response: emptyResponseSchema,
  },
} as const;
