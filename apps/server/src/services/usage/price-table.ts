import type * as PriceLibrary from '@pydantic/genai-prices';
import type { ModelPrice, PriceOverride } from '@pennant/shared';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { modelPrices } from '../../db/schema/usage';

function getBasePrice(price: PriceLibrary.ModelPrice[string]): number | undefined {
  return typeof price === 'object' ? price.base : price;
}

function findLibraryPrice(library: typeof PriceLibrary, model: string): ModelPrice | undefined {
  const prices = library.calcPrice({}, model)?.model_price;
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

  getPrice(model: string): ModelPrice | undefined {
    return this.pricesByModel.get(model);
  }

  listPrices(): ModelPrice[] {
    return [...this.pricesByModel.values()];
  }

  /** Copies the library's price for `model`, once per process, so that a library upgrade takes effect. */
  importLibraryPrice(library: typeof PriceLibrary, model: string): void {
    if (this.importedModels.has(model)) {
      return;
    }
    const price = findLibraryPrice(library, model);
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
