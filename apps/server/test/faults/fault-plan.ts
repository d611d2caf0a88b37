import fc from 'fast-check';

const CLIENT_COUNT = 2;
const STEP_COUNT = 8;
const DECISION_COUNT = 16;

export type NetworkFault = 'none' | 'drop_request' | 'drop_response';

const networkFaultArbitrary = fc.constantFrom<NetworkFault>('none', 'drop_request', 'drop_response');

const stepArbitrary = fc.record({
  type: fc.oneof(
    { weight: 5, arbitrary: fc.constant('send_message' as const) },
    { weight: 3, arbitrary: fc.constant('kill_server' as const) },
    { weight: 3, arbitrary: fc.constant('drop_socket' as const) },
    { weight: 2, arbitrary: fc.constant('kill_agents' as const) },
    { weight: 2, arbitrary: fc.constant('run_shell_command' as const) },
    { weight: 1, arbitrary: fc.constant('launch_session' as const) },
  ),
  /** The step waits for this many new transcript events, so that its point does not depend on CPU speed. */
  eventCount: fc.integer({ min: 0, max: 4 }),
  delayMs: fc.integer({ min: 0, max: 80 }),
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  sessionIndex: fc.nat(STEP_COUNT),
  networkFault: networkFaultArbitrary,
});

const decisionArbitrary = fc.record({
  decision: fc.constantFrom('approve' as const, 'approve' as const, 'approve' as const, 'deny' as const),
  delayMs: fc.integer({ min: 0, max: 120 }),
  networkFault: networkFaultArbitrary,
});

const planArbitrary = fc.record({
  agentType: fc.constantFrom('claude' as const, 'claude' as const, 'claude' as const, 'codex' as const),
  steps: fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  /** Each client cycles through its own list, so the two race with opposite decisions. */
  decisionsByClient: fc.array(
    fc.array(decisionArbitrary, { minLength: DECISION_COUNT, maxLength: DECISION_COUNT }),
    { minLength: CLIENT_COUNT, maxLength: CLIENT_COUNT },
  ),
});

export type FaultPlan = ReturnType<typeof createFaultPlan>;
export type FaultStep = FaultPlan['steps'][number];
export type PlannedDecision = FaultPlan['decisionsByClient'][number][number];

export function createFaultPlan(seed: number) {
  // The first value of consecutive seeds is correlated.
  return fc.sample(planArbitrary, { seed, numRuns: 2, unbiased: true })[1];
}
