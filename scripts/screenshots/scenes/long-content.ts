import type { Session } from '@pennant/shared';

export const LONG_NAME = 'customer-facing-checkout-and-subscription-platform';
export const LONG_PATH = `packages/${LONG_NAME}/src/features/international-tax/calculate-regional-surcharges.ts`;
export const LONG_TITLE =
  'Investigate why multi-currency subscription invoices are off by one cent after a mid-cycle plan change';
const LONG_COMMAND = `docker run --rm --volume "$PWD":/workspace --workdir /workspace node:22 npx vitest run ${LONG_PATH} --coverage --reporter verbose && ${'npm run build && '.repeat(8)}npm publish`;

export function lengthenSession(session: Session): Session {
  return {
    ...session,
    title: `${session.title}: ${LONG_TITLE}`,
    repo: `/code/${LONG_NAME}`,
    branch: LONG_NAME,
    gateEnabled: true,
    contextUsedPct: 100,
    spendUsd: 1234.56,
    pendingPermissions: session.pendingPermissions.map((permission) =>
      permission.actionKind === 'shell' ? { ...permission, detail: LONG_COMMAND } : permission,
    ),
  };
}
