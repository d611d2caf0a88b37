import { getIpRange } from '@pennant/shared';

import type { Config } from '../config';
import { PAIRING_CODE_LIFETIME_MINUTES } from '../services/auth/device-service';
import { withDeviceStore } from './device-store';
import { getRemoteUrl, normalizeUrl } from './server-url';

/** White on black in every terminal theme, because a scanner may not read an inverted code. */
const QR_COLORS = '\x1b[97;40m';
const RESET_COLORS = '\x1b[0m';

function buildPairingLink(parameters: Record<string, string>): string {
  // URLSearchParams would encode a space as +, which not every link parser decodes.
  const query = Object.entries(parameters).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `pennant://pair?${query.join('&')}`;
}

async function renderQrCode(link: string): Promise<string> {
  const { renderUnicodeCompact } = await import('uqr');
  const qrCode = renderUnicodeCompact(link, { border: 2 });
  return process.stdout.isTTY ? qrCode.replace(/^.+$/gm, `${QR_COLORS}$&${RESET_COLORS}`) : qrCode;
}

function isLoopbackUrl(url: string): boolean {
  const { hostname } = new URL(url);
  return hostname === 'localhost' || getIpRange(hostname.replace(/^\[|\]$/g, '')) === 'loopback';
}

export async function printPairingInstructions(config: Config, typedUrl?: string): Promise<void> {
  const url = typedUrl === undefined ? getRemoteUrl(config) : normalizeUrl(typedUrl);
  const link = withDeviceStore(config, (devices, machineId) =>
    buildPairingLink({ url, code: devices.createPairingCode(), name: config.machineName, machineId }),
  );
  console.log(`
Scan this code with your phone's camera, or paste the link into Add server.
It works once, for ${PAIRING_CODE_LIFETIME_MINUTES} minutes.

${await renderQrCode(link)}

Address: ${url}
Link:    ${link}
`);
  if (isLoopbackUrl(url)) {
    console.log('A phone cannot reach this address. To give another one: npm run server -- pair --url URL\n');
  }
}
