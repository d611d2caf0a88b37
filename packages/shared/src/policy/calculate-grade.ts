import type { Finding, TestEvidence } from '../schema/result';

/** Returns no grade without a test run of known outcome. The rubric is in docs/results.md. */
export function calculateGrade(
  testEvidence: Pick<TestEvidence, 'outcome'> | null,
  findings: readonly Pick<Finding, 'severity'>[],
): string | undefined {
  if (testEvidence === null || testEvidence.outcome === 'unknown') {
    return undefined;
  }
  const hasError = findings.some((finding) => finding.severity === 'error');
  if (testEvidence.outcome === 'failed') {
    return hasError ? 'F' : 'D';
  }
  if (hasError) {
    return 'C';
  }
  return findings.some((finding) => finding.severity === 'warn') ? 'B' : 'A';
}
