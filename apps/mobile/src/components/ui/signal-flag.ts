import { BRAND_COLORS } from '../../theme/colors';

/** Foreground shapes in a 24 by 24 view box, after the maritime signal flags. */
export const FLAG_PATTERNS = {
  square: 'M7 7h10v10H7Z',
  disc: 'M6 12a6 6 0 1 0 12 0a6 6 0 1 0-12 0Z',
  diagonal: 'M0 0h24v24Z',
  quarters: 'M0 0h12v12H0ZM12 12h12v12H12Z',
  half: 'M12 0h12v24H12Z',
  band: 'M0 8h24v8H0Z',
  cross: 'M9.5 0h5v9.5H24v5h-9.5V24h-5v-9.5H0v-5h9.5Z',
  diamond: 'M12 2l10 10-10 10L2 12Z',
  triangle: 'M0 0l18 12L0 24Z',
};

const { blue, red, yellow, white, ink } = BRAND_COLORS;
const COLOR_PAIRS = [
  [blue, white],
  [yellow, red],
  [yellow, ink],
  [white, blue],
  [red, white],
  [blue, yellow],
  [white, red],
] as const;

export interface SignalFlag {
  path: string;
  background: string;
  foreground: string;
}

const SIGNAL_FLAGS: SignalFlag[] = Object.values(FLAG_PATTERNS).flatMap((path) =>
  COLOR_PAIRS.map(([background, foreground]) => ({ path, background, foreground })),
);

/** The same `machineId` gives the same flag on every device. */
export function getSignalFlag(machineId: string): SignalFlag {
  let hash = 0;
  for (let index = 0; index < machineId.length; index++) {
    hash = (Math.imul(hash, 31) + machineId.charCodeAt(index)) >>> 0;
  }
  return SIGNAL_FLAGS[hash % SIGNAL_FLAGS.length] as SignalFlag;
}
