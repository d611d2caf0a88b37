import { calculateCostUsd, type ModelPrice, type PriceOverride, type TokenCounts } from '@pennant/shared';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { modelPrices } from '../../db/schema/usage';

export interface UsageTotal extends TokenCounts {
  model: string;
  surchargeUsd: number;
}

/** The price of each model: the user's override, else the library's. */
export class PriceTable {
  private pricesByModel: Map<string, ModelPrice>;
  private readonly importedModels = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly handlePriceChange: () => void,
  ) {
    this.pricesByModel = this.readPrices();
  }

  /** Returns null for a model without a price. The user's override replaces the surcharges too. */
  estimateCostUsd(total: UsageTotal): number | null {
    const price = this.pricesByModel.get(total.model);
    return price
      ? calculateCostUsd(total, price) + (price.source === 'library' ? total.surchargeUsd : 0)
      : null;
  }

  listPrices(): ModelPrice[] {
    return [...this.pricesByModel.values()];
  }

  /** Copies the library's price for `model`, once per process, so that a library upgrade takes effect. */
  importLibraryPrice(model: string, findLibraryPrice: (model: string) => ModelPrice | undefined): void {
    if (this.importedModels.has(model)) {
      return;
    }
    const price = findLibraryPrice(model);
    if (price) {
      this.savePrice(price);
    }
    this.importedModels.add(model);
  }

  saveOverride(override: PriceOverride): ModelPrice {
    const price: ModelPrice = { ...override, source: 'user' };
    this.savePrice(price);
    return price;
  }

  deleteOverride(model: string): void {
    this.database
      .delete(modelPrices)
      .where(and(eq(modelPrices.model, model), eq(modelPrices.source, 'user')))
      .run();
    this.reloadPrices();
  }

  private savePrice(price: ModelPrice): void {
    this.database
      .insert(modelPrices)
      .values(price)
      .onConflictDoUpdate({ target: [modelPrices.model, modelPrices.source], set: price })
      .run();
    this.reloadPrices();
  }

  private reloadPrices(): void {
    this.pricesByModel = this.readPrices();
    this.handlePriceChange();
  }

  private readPrices(): Map<string, ModelPrice> {
    // `user` sorts after `library`, so an override replaces the library's entry.
    const prices = this.database.select().from(modelPrices).orderBy(modelPrices.source).all();
    return new Map(prices.map((price) => [price.model, price]));
  }
}
