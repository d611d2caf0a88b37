import { configDefaults, defineConfig } from 'vitest/config';

const INTEROP_TESTS = '**/*.interop.test.ts';
const PREVIEW_SETUP = 'e2e/support/global-setup.ts';

export default defineConfig({
  test: {
    // The default leaves one core unused, which is half of a two-core machine.
    maxWorkers: '100%',
    // Tests start real agent processes and browsers, which are slow on a loaded machine.
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{packages/shared,apps/server}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, INTEROP_TESTS, 'apps/server/dev/sample-repos/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          globalSetup: PREVIEW_SETUP,
          exclude: [...configDefaults.exclude, INTEROP_TESTS],
        },
      },
      {
        extends: true,
        test: { name: 'interop', include: [INTEROP_TESTS], exclude: [...configDefaults.exclude, 'e2e/**'] },
      },
      {
        extends: true,
        test: { name: 'interop-e2e', include: [`e2e/${INTEROP_TESTS}`], globalSetup: PREVIEW_SETUP },
      },
    ],
  },
});
