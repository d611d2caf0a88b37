import type { Config } from '../../config';
import { readSigningKey } from './transports/apns-transport';
import { createNetworkError } from './transports/delivery-error';
import { getRelayHeaders } from './transports/relay-transport';

const HEALTH_CHECK_TIMEOUT_MS = 5000;

/** Describes how pushes reach iOS, or throws the reason that they cannot. It sends no push. */
export async function checkPushTransport({ iosPush }: Config): Promise<string> {
  if (!iosPush) {
    return 'Android only; iOS needs an APNs key or a relay';
  }
  if (iosPush.type === 'apns') {
    readSigningKey(iosPush.keyPath);
    return `APNs key ${iosPush.keyId} for ${iosPush.bundleId} (${iosPush.environment})`;
  }
  const healthUrl = `${iosPush.baseUrl}/healthz`;
  const response = await fetch(healthUrl, {
    headers: getRelayHeaders(iosPush),
    redirect: 'manual',
    signal: AbortSignal.timeout(HEALTH_CHECK_TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw createNetworkError(iosPush.baseUrl, error);
  });
  if (!response.ok) {
    throw new Error(`${healthUrl} answered ${response.status}`);
  }
  return `relay ${iosPush.baseUrl}, which receives ${iosPush.isOwn ? 'commands' : 'categories only'}`;
}
