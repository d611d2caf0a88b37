import { calculateCostUsd, type ModelPrice } from '@pennant/shared';
import { calcPrice, type TieredPrices } from '@pydantic/genai-prices';

import type { ModelUsage } from '../agents/agent-event';

/** Rounding to this many decimals removes the floating-point residue of two equal costs. */
const SURCHARGE_DECIMAL_COUNT = 9;

function getBasePrice(price: number | TieredPrices | undefined): number | undefined {
  return typeof price === 'object' ? price.base : price;
}

export function findLibraryPrice(model: string): ModelPrice | undefined {
  const prices = calcPrice({}, model)?.model_price;
  const inputUsd = getBasePrice(prices?.input_mtok);
  const outputUsd = getBasePrice(prices?.output_mtok);
  if (inputUsd === undefined || outputUsd === undefined) {
    return undefined;
  }
  return {
    model,
    source: 'library',
    inputUsd,
    outputUsd,
    // A provider without a separate cache price bills those tokens as input.
    cacheReadUsd: getBasePrice(prices?.cache_read_mtok) ?? inputUsd,
    cacheWriteUsd: getBasePrice(prices?.cache_write_mtok) ?? inputUsd,
  };
}

/** Returns what one request costs beyond its base prices, for a long prompt or the one-hour cache. */
export function calculateSurchargeUsd(usage: ModelUsage): number {
  const {
    model,
    inputTokens,
    outputTokens,
    cacheReadTokens,
    cacheWriteTokens,
    cacheWrite1hTokens = 0,
  } = usage;
  const libraryUsage = {
    input_tokens: inputTokens + cacheReadTokens + cacheWriteTokens,
    output_tokens: outputTokens,
    cache_read_tokens: cacheReadTokens,
    cache_write_tokens: cacheWriteTokens,
    // The library throws when this part exceeds the whole.
    cache_write_1h_tokens: Math.min(cacheWrite1hTokens, cacheWriteTokens),
  };
  const basePrice = findLibraryPrice(model);
  const costUsd = calcPrice(libraryUsage, model)?.total_price;
  return basePrice && costUsd
    ? Number((costUsd - calculateCostUsd(usage, basePrice)).toFixed(SURCHARGE_DECIMAL_COUNT))
    : 0;
}
