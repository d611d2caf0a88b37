import { expect, test } from 'vitest';

import { removeNpmVariables } from './npm-environment';

test('removes what npm run added, and keeps what the user set', () => {
  const environment = removeNpmVariables({
    PATH: '/pennant/node_modules/.bin:/node_modules/.bin:/usr/lib/run-script/lib/node-gyp-bin:/usr/bin:/bin',
    npm_lifecycle_event: 'server',
    npm_package_name: 'pennant',
    npm_config_loglevel: 'silent',
    npm_config_local_prefix: '/pennant',
    npm_config_registry: 'https://registry.example.com',
  });

  expect(environment).toEqual({ PATH: '/usr/bin:/bin', npm_config_registry: 'https://registry.example.com' });
});

test('changes nothing outside npm run', () => {
  const environment = { PATH: '/usr/bin', npm_config_prefix: '/opt/npm' };

  expect(removeNpmVariables(environment)).toEqual(environment);
});
