/** The 16 ANSI colors, tuned for the dark code background of both schemes. */
const ANSI_COLORS = [
  ...['#1B1814', '#FF8073', '#5FD08A', '#F2C94C', '#7C9DF7', '#D2A6F2', '#6FD3D0', '#D0C4B0'],
  ...['#948A7B', '#FFA59B', '#8FE3AE', '#F8DE8B', '#A9BFFA', '#E3C7F7', '#A0E6E3', '#FCF8EE'],
];
const FIRST_GRAY_INDEX = 232;
const CUBE_SIZE = 6;

export function formatRgbColor(rgb: number): string {
  return `#${rgb.toString(16).padStart(6, '0')}`;
}

/** Resolves an index of xterm's 256-color palette: 16 ANSI colors, a color cube, then a gray ramp. */
export function getPaletteColor(paletteIndex: number): string {
  if (paletteIndex >= FIRST_GRAY_INDEX) {
    return formatRgbColor((8 + (paletteIndex - FIRST_GRAY_INDEX) * 10) * 0x010101);
  }
  const getChannel = (divisor: number) => {
    const level = Math.floor((paletteIndex - ANSI_COLORS.length) / divisor) % CUBE_SIZE;
    return level === 0 ? 0 : 55 + level * 40;
  };
  return (
    ANSI_COLORS[paletteIndex] ??
    formatRgbColor((getChannel(CUBE_SIZE ** 2) << 16) | (getChannel(CUBE_SIZE) << 8) | getChannel(1))
  );
}
