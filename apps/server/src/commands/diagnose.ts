import type { Config } from '../config';
import { getErrorMessage } from '../errors';
import { createAgentAdapters } from '../services/agents/create-agent-adapters';
import { createDiagnosticChecks } from './diagnostic-checks';

/** Prints one line per check, and exits with code 1 when a required check fails. */
export async function runDiagnostics(config: Config): Promise<void> {
  for (const { name, run, remedy, isOptional } of createDiagnosticChecks(config, createAgentAdapters())) {
    try {
      console.log(`ok    ${name}: ${await run()}`);
    } catch (error) {
      console.log(`${isOptional ? 'note' : 'FAIL'}  ${name}: ${getErrorMessage(error)}`);
      if (remedy) {
        console.log(`      ${remedy}`);
      }
      if (!isOptional) {
        process.exitCode = 1;
      }
    }
  }
}
