export type SampleNote = [project: string, title: string, body: string];

export const STUDIO_NOTES: SampleNote[] = [
  [
    'storefront',
    'Money rounding',
    'Do the rounding once, on the order total. Per-line sums drift by a cent.\n\n```ts\nsubtotal\n  .times(1 + taxRate)\n  .toDecimalPlaces(2);\n```\n\nIt affects [[Tax by region]], [[Refund flow]] and [[Price format]].',
  ],
  [
    'storefront',
    'Tax by region',
    'Rates come from `tax-rates.json`, keyed by country and then state.\n\n- EU prices include tax.\n- US prices add it at checkout.\n\nApply it before [[Money rounding]]. The region comes from [[Shipping zones]].',
  ],
  [
    'storefront',
    'Refund flow',
    'A refund goes back through the gateway that took the payment, and never exceeds what remains. It still does its rounding per line, unlike [[Money rounding]]. It moves the order through [[Order states]].',
  ],
  [
    'storefront',
    'Price format',
    "Use `formatPrice`, never `toFixed`. It knows each currency's minor unit: see [[Currencies without cents]].",
  ],
  [
    'storefront',
    'Currencies without cents',
    'JPY and KRW have no minor unit. The gateway expects whole amounts for them, and cents for all others. See [[Money rounding]].',
  ],
  [
    'storefront',
    'Order states',
    '`pending` → `paid` → `shipped` → `delivered`. Only `paid` and later can enter the [[Refund flow]]. Stock is held from `pending` on, as [[Stock reservations]] describes.',
  ],
  [
    'storefront',
    'Stock reservations',
    'Checkout holds stock for 15 minutes. A background job releases expired holds, so tests must advance the clock: see [[Test clock]].',
  ],
  [
    'storefront',
    'Shipping zones',
    'Zones are matched by postal code prefix, longest first. Islands have their own zone and their own entry in [[Tax by region]].',
  ],
  [
    'storefront',
    'Cart storage',
    'A guest cart lives in a signed cookie and merges into the account cart at sign-in. Prices are never stored in it, and [[Stock reservations]] start only at checkout.',
  ],
  [
    'storefront',
    'Test clock',
    'Call `useFakeClock()` before creating an order. Real timers make the tests of [[Stock reservations]] fail about once in fifty runs.',
  ],
  [
    'storefront',
    'Product images',
    'Images are served in four widths. Always set `width` and `height`, or the page shifts as they load. The sizes match the [[Image pipeline]].',
  ],
  [
    'docs-site',
    'Image pipeline',
    'The build converts images to AVIF and caches them by content hash in `.cache/images`. A cold cache adds four minutes: see [[Build cache]].',
  ],
  [
    'docs-site',
    'Build cache',
    'CI restores `.cache` by lockfile hash. Clear it after changing the [[Search index]] schema.',
  ],
  [
    'docs-site',
    'Search index',
    'Search runs on SQLite FTS5, with prefixes of two and three characters. Each release in [[Versioned docs]] has its own table.',
  ],
  [
    'docs-site',
    'Versioned docs',
    'Only the last three major versions are built. Older addresses are covered by [[Redirects]].',
  ],
  [
    'docs-site',
    'Redirects',
    '`redirects.json` is checked in CI: every target must exist, and no chain may be longer than one step. Add an entry whenever a page of the [[Versioned docs]] moves.',
  ],
  [
    'docs-site',
    'Code samples',
    'Samples are real files under `examples/`, compiled in CI and included by path. The [[Search index]] skips them.',
  ],
];

export const RACK_NOTES: SampleNote[] = [
  [
    'billing-api',
    'Invoice totals',
    'An invoice stores its total in minor units. The rounding happens once, when it is finalized, and it never changes afterwards. Corrections are [[Credit notes]]; numbers follow [[Invoice numbering]].',
  ],
  [
    'billing-api',
    'Credit notes',
    'A credit note references one invoice and cannot exceed its [[Invoice totals]]. It has its own sequence in [[Invoice numbering]].',
  ],
  [
    'billing-api',
    'Invoice numbering',
    'Numbers must have no gaps, so they are taken inside the finalizing transaction and not from a database sequence. Mind this in [[Database migrations]].',
  ],
  [
    'billing-api',
    'Job retries',
    'Jobs retry five times with exponential backoff, then go to the [[Dead-letter queue]]. Every handler must be safe to repeat: see [[Idempotency keys]].',
  ],
  [
    'billing-api',
    'Dead-letter queue',
    'Inspect it with `npm run jobs:failed`. More than ten entries trigger one of the [[Alert rules]].',
  ],
  [
    'billing-api',
    'Idempotency keys',
    'Every gateway call sends the invoice id as its key. That makes [[Job retries]] and [[Gateway webhooks]] harmless to repeat.',
  ],
  [
    'billing-api',
    'Gateway webhooks',
    'Verify the signature against the raw body, before parsing. Events arrive out of order, so fetch the current state and compare it with [[Invoice totals]].',
  ],
  [
    'billing-api',
    'Database migrations',
    'Add a column, deploy, backfill, then add the constraint. Take one of the [[Backups]] first, and follow the [[Deploy order]].',
  ],
  [
    'infra',
    'Deploy order',
    '1. Migrations\n2. Workers\n3. API\n\nWorkers go before the API so that new job types always have a handler. See [[Job retries]].',
  ],
  [
    'infra',
    'Backups',
    'Nightly, kept for 30 days, and restored into staging every week. A failed restore triggers one of the [[Alert rules]].',
  ],
  [
    'infra',
    'Alert rules',
    'Page only for what a customer can notice: failed payments, error rate and the age of the oldest job. The rest goes to the daily digest.',
  ],
];

export const ATTIC_NOTES: SampleNote[] = [
  [
    'home-sensors',
    'Humidity sensor',
    'It reports 0 when it is read twice within two seconds. Drop those values before they reach [[Reading storage]].',
  ],
  [
    'home-sensors',
    'Reading storage',
    'Readings are written once a minute, in one batch, to spare the SD card. The [[Humidity sensor]] is the noisiest source.',
  ],
];
