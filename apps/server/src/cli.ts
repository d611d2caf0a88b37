import { ApiError } from '@pennant/shared';
import { Command } from 'commander';

import { runDiagnostics } from './commands/diagnose';
import { printPairingInstructions } from './commands/pair';
import { startServer } from './commands/start';
import { createToken, listTokens, revokeToken } from './commands/token';
import { loadConfig } from './config';
import { isStorageFullError, OperatorError, STORAGE_FULL_MESSAGE } from './errors';
import { removeNpmVariables } from './npm-environment';
import { SERVER_VERSION } from './package-info';

// A log that cannot be written, because its disk is full or its reader has exited, must not end the server.
process.stderr.on('error', () => {});

const getConfig = () => loadConfig(removeNpmVariables(process.env));

const program = new Command('npm run server --')
  .description('The Pennant server. Settings come from PENNANT_* variables: see docs/server-setup.md.')
  .version(SERVER_VERSION)
  .showHelpAfterError();

program
  .command('start', { isDefault: true })
  .description('run the server (default)')
  .action(() => startServer(getConfig()));

program
  .command('pair')
  .description('show a single-use pairing link and QR code')
  .option('--url <url>', 'the address at which the phone reaches this server')
  .action(({ url }: { url?: string }) => printPairingInstructions(getConfig(), url));

const tokenCommand = program.command('token').description('manage access tokens');
tokenCommand
  .command('create')
  .description('print a new access token')
  .requiredOption('--name <name>', 'the device or script that will use it')
  .action(({ name }: { name: string }) => createToken(getConfig(), name));
tokenCommand
  .command('list')
  .description('list the devices that hold a token')
  .action(() => listTokens(getConfig()));
tokenCommand
  .command('revoke <id>')
  .description("revoke a device's token and close its connections")
  .action((id: string) => revokeToken(getConfig(), id));

program
  .command('diagnose')
  .description('check everything that the server needs')
  .action(() => runDiagnostics(getConfig()));

try {
  await program.parseAsync();
} catch (error) {
  if (isStorageFullError(error)) {
    console.error(`Error: ${STORAGE_FULL_MESSAGE}`);
  } else {
    console.error(
      error instanceof OperatorError || error instanceof ApiError ? `Error: ${error.message}` : error,
    );
  }
  process.exit(1);
}
