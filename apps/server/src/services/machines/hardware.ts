import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import type { Machine } from '@pennant/shared';

/** Returns an empty string for an attribute that this hardware does not have. */
function readAttribute(path: string): Promise<string> {
  return readFile(path, 'utf8').catch(() => '');
}

export async function detectOs(): Promise<Machine['os']> {
  if (process.platform === 'darwin') {
    return 'mac';
  }
  return (await readAttribute('/proc/device-tree/model')).includes('Raspberry Pi') ? 'pi' : 'linux';
}

/** True when the machine is configured to wake on a magic packet. */
export async function isWakeOnLanEnabled(): Promise<boolean> {
  if (process.platform === 'darwin') {
    return promisify(execFile)('/usr/bin/pmset', ['-g'], { timeout: 2000 }).then(
      ({ stdout }) => /^\s*womp\s+1/m.test(stdout),
      () => false,
    );
  }
  // Drivers set this attribute from `ethtool -s NAME wol g`. Unlike ethtool, reading it needs no root.
  const interfaceNames = await readdir('/sys/class/net').catch(() => []);
  const wakeupStates = await Promise.all(
    interfaceNames.map((name) => readAttribute(`/sys/class/net/${name}/device/power/wakeup`)),
  );
  return wakeupStates.some((state) => state.trim() === 'enabled');
}
