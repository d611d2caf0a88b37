import { expect, test } from 'vitest';

import { analyzeTestRun } from './analyze-test-run';

test.each([
  'npm test',
  'CI=1 npm run test:unit -- --coverage 2>&1',
  'cd web && pnpm --filter web test',
  'yarn workspace web test',
  'pnpm vitest run',
  'timeout 60 npx jest > test.log',
  './node_modules/.bin/vitest run',
  'uv run --frozen python -m pytest -q',
  '.venv/bin/pytest',
  'node --test',
  'cargo test --workspace && echo passed',
  'go test ./...',
  './gradlew :app:testDebugUnitTest',
  'mvn -q verify',
  'bundle exec rspec',
  'make -j4 test',
  "bash -lc 'npm test'",
  'set -o pipefail; npm test | tail -20',
  'set -e\nnpm test\necho done',
  'npm run build; npm test',
])('reports the exit status of %s as visible', (command) => {
  expect(analyzeTestRun(command)).toEqual({ isTestRun: true, isExitStatusVisible: true });
});

test.each([
  'npm test 2>&1 | tail -20',
  'npm test || true',
  'npm test && echo passed || echo failed',
  'true || npm test',
  'npm test; echo done',
  'npm test &',
  '! npm test',
  "bash -c 'pytest | head'",
  'set -o pipefail; set +o pipefail; npm test | cat',
  'for i in 1 2; do npm test; done',
])('reports the exit status of %s as hidden', (command) => {
  expect(analyzeTestRun(command)).toEqual({ isTestRun: true, isExitStatusVisible: false });
});

test.each([
  'npm run lint',
  'npm run build',
  'echo npm test',
  'test -f package.json',
  'npm install jest',
  'pytest --collect-only',
  'cargo test --no-run',
  './gradlew build -x test',
  'git commit -m "npm test"',
])('does not count %s as a test run', (command) => {
  expect(analyzeTestRun(command).isTestRun).toBe(false);
});

test('stops unwrapping past the wrapper depth limit', () => {
  expect(analyzeTestRun(`${'env '.repeat(4000)}npm test`).isTestRun).toBe(false);
});
