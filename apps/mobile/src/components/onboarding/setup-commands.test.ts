import { getInstallCommand } from './setup-commands';

test('runs in a checkout when the manifest has no repository', () => {
  expect(getInstallCommand({ name: 'pennant' })).toEqual({
    command: 'npm ci --workspace apps/server && npm run server',
    needsCheckout: true,
  });
});

test('clones the repository of the manifest', () => {
  const manifest = { name: 'pennant', repository: { url: 'git+https://example.com/pennant.git' } };

  expect(getInstallCommand(manifest).command).toMatch(
    'git clone https://example.com/pennant.git pennant && cd pennant && npm ci',
  );
});
