import type { PriceOverride, TokenCounts } from '../schema/usage';

const TOKENS_PER_PRICE_UNIT = 1_000_000;

export function calculateCostUsd(tokens: TokenCounts, price: Omit<PriceOverride, 'model'>): number {
  return (
    (tokens.inputTokens * price.inputUsd +
      tokens.outputTokens * price.outputUsd +
      tokens.cacheReadTokens * price.cacheReadUsd +
      tokens.cacheWriteTokens * price.cacheWriteUsd) /
    TOKENS_PER_PRICE_UNIT
  );
}

export function sumTokens(tokens: TokenCounts): number {
  return tokens.inputTokens + tokens.outputTokens + tokens.cacheReadTokens + tokens.cacheWriteTokens;
}
