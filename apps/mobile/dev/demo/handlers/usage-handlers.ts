import moment from 'moment';

import { getModelPrice } from '../data/models';
import { formatDay } from '../data/usage';
import type { DemoHandlers } from './handler-types';

export const usageHandlers = {
  getUsage: ({ state }, { query }) => {
    const firstDay = formatDay(moment().subtract(query.days - 1, 'days'));
    const usedModels = new Set(state.usageRecords.map((record) => record.model));
    const libraryPrices = [...usedModels]
      .filter((model) => !state.priceOverrides.has(model))
      .map((model) => getModelPrice(state, model));
    return {
      records: state.usageRecords.filter((record) => record.day >= firstDay),
      prices: [...libraryPrices, ...state.priceOverrides.values()],
    };
  },
  savePriceOverride: ({ state }, { body }) => {
    const price = { ...body, source: 'user' } as const;
    state.priceOverrides.set(body.model, price);
    return price;
  },
  deletePriceOverride: ({ state }, { query }) => {
    state.priceOverrides.delete(query.model);
  },
} satisfies Partial<DemoHandlers>;
