import { dirname } from 'node:path';

/** An environment that takes nothing from this machine except the location of programs. */
export function createTestEnvironment(homeDirectory: string) {
  return {
    HOME: homeDirectory,
    PATH: `${dirname(process.execPath)}:${process.env.PATH}`,
    SHELL: '/bin/sh',
    LANG: 'C.UTF-8',
    GIT_CONFIG_NOSYSTEM: '1',
    GIT_AUTHOR_NAME: 'Test',
    GIT_AUTHOR_EMAIL: 'test@example.com',
    GIT_COMMITTER_NAME: 'Test',
    GIT_COMMITTER_EMAIL: 'test@example.com',
    PENNANT_HOST: '127.0.0.1',
    PENNANT_PREVENT_SLEEP: 'false',
    PENNANT_PORT: '0',
    PENNANT_MAX_CONCURRENT_AGENTS: '16',
  };
}
