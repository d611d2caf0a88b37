/** What the scripted model finds and fixes in one sample repository. */
export interface SampleTask {
  sourcePath: string;
  testPath: string;
  noteQuery: string;
  diagnosis: string;
  question: string;
  faultyLine: string;
  /** The first fix is the one applied for a free-text answer. */
  fixes: [SampleFix, SampleFix];
  commitSubject: string;
  finding: string;
  notes: { title: string; body: string }[];
}

export interface SampleFix {
  label: string;
  description: string;
  line: string;
}

/** By the name of the repository's directory in sample-repos. */
export const SAMPLE_TASKS: Record<string, SampleTask> = {
  storefront: {
    sourcePath: 'src/cart.js',
    testPath: 'test/cart.test.js',
    noteQuery: 'discount',
    diagnosis: '`applyDiscount` returns fractional cents: 15% off $19.99 comes to 1699.15 cents.',
    question: 'How should a discounted price be rounded?',
    faultyLine: '  return amountCents * (1 - percent / 100);',
    fixes: [
      {
        label: 'Nearest cent',
        description: 'What most payment providers do',
        line: '  return Math.round((amountCents * (100 - percent)) / 100);',
      },
      {
        label: 'Always down',
        description: "In the customer's favor",
        line: '  return Math.floor((amountCents * (100 - percent)) / 100);',
      },
    ],
    commitSubject: 'Round discounted prices to whole cents',
    finding:
      'Free shipping is decided before the discount, so a $50 cart at half price still ships for free.',
    notes: [
      {
        title: 'Discount rounding',
        body: '`applyDiscount` rounds once, on the subtotal. Rounding each line item drifts by up to a cent per line.\n\nSee [[Money is integer cents]].',
      },
      {
        title: 'Money is integer cents',
        body: 'Every amount in `src/cart.js` is an integer number of cents. Multiply before dividing, then round, as in [[Discount rounding]].',
      },
    ],
  },
  gateway: {
    sourcePath: 'src/retry.js',
    testPath: 'test/retry.test.js',
    noteQuery: 'retry',
    diagnosis: '`getRetryDelayMs` has no upper bound: attempt 12 waits 17 minutes.',
    question: 'What is the longest that a retry should wait?',
    faultyLine: '  return BASE_DELAY_MS * 2 ** attempt;',
    fixes: [
      {
        label: '30 seconds',
        description: 'Recovers sooner after an outage',
        line: '  return Math.min(BASE_DELAY_MS * 2 ** attempt, 30_000);',
      },
      {
        label: 'One minute',
        description: 'Less load on a struggling service',
        line: '  return Math.min(BASE_DELAY_MS * 2 ** attempt, 60_000);',
      },
    ],
    commitSubject: 'Cap the retry delay',
    finding: 'Delays have no jitter, so clients that fail together also retry together.',
    notes: [
      {
        title: 'Retry backoff',
        body: 'The delay doubles from 250 ms up to a cap. It applies only to [[Retryable statuses]].',
      },
      {
        title: 'Retryable statuses',
        body: 'Only 429, 502, 503 and 504 are retried, with [[Retry backoff]]. A 500 may already have changed data upstream.',
      },
    ],
  },
};
