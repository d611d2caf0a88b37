import {
  createEditStep,
  createPlanStep,
  createReadStep,
  createSearchStep,
  createShellStep,
  createTaskStep,
  createTestStep,
  createTextStep,
  type ScriptStep,
} from '../sessions/script';
import type { SampleSession } from '../sessions/start-sample-session';
import { REFUND_SESSION } from './refund-session';

const DOC_SECTIONS = ['guides', 'reference', 'tutorials', 'recipes', 'changelog', 'blog'];

const checkoutRounding: SampleSession = {
  repoName: 'storefront',
  model: 'sonnet',
  prompt: 'Totals are off by a cent on multi-item carts. Find the cause, fix it and add tests.',
  ageMinutes: 9,
  fields: { title: 'Fix checkout rounding', contextUsedPct: 34 },
  pastSteps: [
    createReadStep(
      'src/cart.ts',
      'export function getTotal(cart: Cart) {\n  return sum(cart.lines.map(roundLine));\n}',
    ),
    createReadStep('src/tax.ts', 'export const getTax = (amount: number) => round(amount * taxRate);'),
    createReadStep(
      'src/money.ts',
      'export const round = (amount: number) => Math.round(amount * 100) / 100;',
    ),
    createTestStep('npm test -- cart', 'FAIL  three items at 19.99\n  expected 64.77, received 64.78', 1),
    createTextStep(
      'Reproduced. Each line is rounded on its own in `roundLine`, so the errors add up. Decimal arithmetic with one rounding at the end fixes it.',
    ),
    createTaskStep('Switching to decimal arithmetic'),
  ],
  liveSteps: [
    createShellStep('npm install decimal.js', {
      category: 'other',
      action: 'Install a package',
      output: 'added 1 package in 2s',
    }),
    createEditStep('src/cart.ts', 41, [
      ' export function getTotal(cart: Cart) {',
      '-  return sum(cart.lines.map(roundLine));',
      '+  const net = Decimal.sum(...amounts);',
      '+  return net.times(1 + rate).toDP(2);',
      ' }',
    ]),
    createTaskStep('Running the tests'),
    createTestStep('npm test', 'Test Files  31 passed (31)\n     Tests  212 passed (212)'),
    createTextStep('The total is now rounded once, and all **212 tests** pass.'),
  ],
};

const searchMigration: SampleSession = {
  repoName: 'docs-site',
  model: 'opus',
  prompt: 'Move the site search from the JSON index to SQLite FTS5. Keep prefix matching.',
  autonomous: true,
  ageMinutes: 24,
  fields: { title: 'Migrate search to FTS5', contextUsedPct: 74, spendUsd: 1.7 },
  queuedFollowUp: 'When that is done, check that the branch is ready to merge.',
  pastSteps: [
    createReadStep('src/search/index.ts', "const index = await fetch('/search.json');"),
    createEditStep('src/search/schema.sql', 0, [
      '+CREATE VIRTUAL TABLE pages USING fts5(',
      '+  title, body, path UNINDEXED,',
      "+  prefix = '2 3'",
      '+);',
    ]),
    createTextStep(
      'The table is in place. I will rebuild one section at a time and compare the results with the old index.',
    ),
  ],
  liveSteps: [
    ...DOC_SECTIONS.flatMap((section, index): ScriptStep[] => [
      createTaskStep(`Rebuilding the index · step ${index + 1} of ${DOC_SECTIONS.length}`),
      createTextStep(
        `Next is **${section}**. I am indexing its pages, then replaying last month's most common queries against both indexes to see that the top results agree.`,
      ),
      createShellStep(`npm run build -- --section ${section}`, {
        category: 'build',
        action: 'Build the project',
        output: `Indexed ${140 + index * 37} pages in ${section}\nTop results agree for 50 of 50 queries`,
        durationMs: 25_000,
      }),
    ]),
    createTestStep('npm test', 'Test Files  9 passed (9)\n     Tests  64 passed (64)'),
    createTextStep('Search now runs on FTS5, and the index is a fifth of its old size.'),
  ],
};

const GIFT_CARD_PLAN = `## Gift cards at checkout

1. Add a \`gift_cards\` table with a code and a balance.
2. Apply the balance in \`getTotal\`, **after tax**.
3. Send refunds back to the card first.

Discount codes stay as they are.`;

const giftCards: SampleSession = {
  repoName: 'storefront',
  model: 'opus',
  prompt: 'Let customers pay with a gift card. Plan it before you change anything.',
  planMode: true,
  ageMinutes: 3,
  fields: { title: 'Add gift cards', contextUsedPct: 12 },
  pastSteps: [
    createSearchStep('discountCode', 'src/cart.ts\nsrc/checkout.ts'),
    createReadStep('src/checkout.ts', 'const total = getTotal(cart);\nawait gateway.charge(total);'),
    createTextStep('A gift card is a payment, not a discount, so it belongs after tax.'),
  ],
  liveSteps: [
    createPlanStep(GIFT_CARD_PLAN),
    createTaskStep('Adding the table'),
    createEditStep('db/gift-cards.sql', 0, [
      '+CREATE TABLE gift_cards (',
      '+  code TEXT PRIMARY KEY,',
      '+  balance_cents INTEGER NOT NULL',
      '+);',
    ]),
    createTestStep('npm test', 'Test Files  31 passed (31)\n     Tests  212 passed (212)'),
    createTextStep('The table is in place. Shall I go on with the checkout form?'),
  ],
};

const terminalSession: SampleSession = {
  repoName: 'storefront',
  model: 'opus',
  prompt: 'Why does the product page shift when the images load?',
  ageMinutes: 52,
  fields: {
    title: 'Layout shift on product pages',
    status: 'idle',
    launchSource: 'external',
    isInTerminal: true,
    contextUsedPct: 14,
  },
  pastSteps: [
    createReadStep('src/ProductGallery.tsx', '<img src={image.url} alt={image.alt} loading="lazy" />'),
    createTextStep(
      'The gallery images have no `width` or `height`, so the browser reserves no room for them. Shall I add both from the image metadata?',
    ),
  ],
};

export const STUDIO_SESSIONS = [
  terminalSession,
  REFUND_SESSION,
  searchMigration,
  checkoutRounding,
  giftCards,
];
