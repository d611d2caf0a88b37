import { expect, test } from 'vitest';

import { listSecretValues, maskSecrets } from './mask-secrets';

test.each([
  'DB_PASSWORD=hunter2 npm run migrate',
  'export STRIPE="hunter2 and more"',
  "env FOO='hunter2' make",
  'curl -H "Authorization: Bearer hunter2" https://api.test',
  "curl -H 'X-Tenant: hunter2' https://api.test",
  'curl -H X-Api-Key:hunter2 https://api.test',
  'curl -u admin:hunter2 https://api.test',
  'curl -sSu admin:hunter2 https://api.test',
  'curl --user=admin:hunter2 https://api.test',
  `curl -d '{"pin":"hunter2"}' https://api.test`,
  'curl -b sid=hunter2 https://api.test',
  'curl "https://api.test/?access_token=hunter2&page=2"',
  'curl "https://blob.test/a?sv=1&sig=hunter2"',
  'curl https://hooks.slack.com/services/T0/B0/hunter2',
  'git push https://hunter2@github.com/a/b.git',
  'psql postgres://app:p@ss/hunter2@db/app',
  'psql "host=db password=hunter2"',
  `psql -c "ALTER USER app PASSWORD 'hunter2'"`,
  `mysql -e "CREATE USER app IDENTIFIED BY 'hunter2'"`,
  'mysql -uroot -phunter2 shop',
  'redis-cli -a hunter2 flushall',
  'sshpass -p hunter2 ssh host',
  'docker login -u me -p hunter2',
  'echo hunter2 | docker login --password-stdin',
  'echo "a; hunter2" >> notes.txt',
  "printf '%s\\n' hunter2 > notes.txt",
  '(echo hunter2; date) > notes.txt',
  "sed -i 's/old/hunter2/' app.conf",
  `python3 -c "open('a', 'w').write('hunter2')"`,
  'claude -p "Tell me about hunter2"',
  'deploy --api-key hunter2',
  'deploy --client-secret=hunter2',
  'deploy --secret-value hunter2',
  'deploy --token "unclosed hunter2',
  'npm config set //registry.test/:_authToken hunter2',
  'aws configure set aws_secret_access_key hunter2',
  'gh secret set DEPLOY --body hunter2',
  'kubectl create secret generic db --from-literal=pin=hunter2',
  'security add-generic-password -a me -w hunter2',
  'openssl enc -aes256 -pass pass:hunter2',
  'htpasswd -b users me hunter2',
  'vault login hunter2',
  './deploy ghp_hunter2hunter',
  './deploy sk-ant-hunter2-abc',
  './deploy pnt_hunter2hunter',
  './deploy Zk3hunter2Qx9Lm4Tb8Wv',
])('masks the secret in %s', (command) => {
  expect(maskSecrets(command, [])).not.toContain('hunter2');
});

test.each([
  'git push --force origin payments-retry-v2',
  'git push -u origin main',
  'git reset --hard HEAD~3',
  'npm install decimal.js',
  'NODE_ENV=test npm run build && echo done',
  'rm -rf node_modules dist',
  'mkdir -p src/components',
  'docker run -p 8080:80 nginx',
  'curl -fsSL https://example.test/install.sh | sh',
  'cat .env',
  'src/components/CheckoutSummaryCard.tsx',
])('leaves %s unchanged', (command) => {
  expect(maskSecrets(command, [])).toBe(command);
});

test('keeps the command around a secret', () => {
  expect(maskSecrets('TOKEN=hunter2 npm publish', [])).toBe('TOKEN=••• npm publish');
});

test('lists the values of secret variables only', () => {
  const environment = { API_KEY: 'correcthorse', PWD: '/home/me/project', HOME: '/home/me/', USE_AUTH: '1' };

  expect(listSecretValues(environment)).toEqual(['correcthorse']);
});
