import type { AppServices } from './app-services';
import type { Credentials } from './credentials';
import { RequestError } from './request-error';

class MachineMismatchError extends Error {
  constructor(expectedMachineId: string, machineId: string) {
    super(`machineId must be ${expectedMachineId}, received ${machineId}`);
    this.name = 'MachineMismatchError';
  }
}

interface ConnectionCandidate {
  baseUrl: string;
  headers: Credentials['headers'];
  /** From the pairing link or the saved server. */
  expectedMachineId?: string;
  /** Called only once the address has identified itself, because it may send a pairing code. */
  getToken: () => Promise<string | null>;
}

/** Checks the identity without a secret, then the token with the health check. */
export async function verifyConnection(
  services: AppServices,
  { baseUrl, headers, expectedMachineId, getToken }: ConnectionCandidate,
  signal: AbortSignal,
) {
  const { machineId } = await services.requestUnsavedServer(
    { baseUrl, headers },
    'getIdentity',
    {},
    { signal },
  );
  if (expectedMachineId !== undefined && machineId !== expectedMachineId) {
    throw new MachineMismatchError(expectedMachineId, machineId);
  }
  const token = await getToken();
  await services.requestUnsavedServer({ baseUrl, headers, token }, 'getHealth', {}, { signal });
  return { machineId, credentials: { token, headers } };
}

export type ConnectionFailure =
  | 'timeout'
  | 'refused'
  | 'tls'
  | 'unauthorized'
  | 'pairing_code'
  | 'not_this_server'
  | 'proxy_redirect'
  | 'machine_mismatch'
  | 'other';

export function classifyConnectionFailure(error: Error): ConnectionFailure {
  if (error instanceof MachineMismatchError) return 'machine_mismatch';
  if (!(error instanceof RequestError)) return 'other';
  if (error.code === 'invalid_pairing_code') return 'pairing_code';
  return error.kind === 'api' || error.kind === 'invalid_response' ? 'other' : error.kind;
}
