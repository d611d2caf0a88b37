import type { Services } from '../create-services';
import { defineRoute, type Route } from '../http/route';

export function createUsageRoutes({ usage, priceTable }: Services): Route[] {
  return [
    defineRoute('getUsage', ({ query }) => usage.getReport(query.days)),
    defineRoute('savePriceOverride', ({ body }) => priceTable.saveOverride(body)),
    defineRoute('deletePriceOverride', ({ query }) => priceTable.deleteOverride(query.model)),
  ];
}
