import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS, type Colors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const { blue, red, yellow } = BRAND_COLORS;

/** Shapes in a 170 by 116 view box, standing on a baseline at y = 113. */
const DRAWINGS = {
  pennant: ({ text }) => (
    <>
      <Path d="M46 64l82 20-82 21Z" fill={blue} />
      <Rect x={42} width={4} height={113} fill={text} />
    </>
  ),
  search: ({ text }) => (
    <>
      <Path d="M88 78l33 33" stroke={text} strokeWidth={8} />
      <Circle cx={66} cy={56} r={30} fill={yellow} stroke={text} strokeWidth={4} />
    </>
  ),
  clock: ({ text, surface }) => (
    <>
      <Circle cx={68} cy={72} r={38} fill={surface} stroke={text} strokeWidth={4} />
      <Path d="M68 72V36a36 36 0 0 1 36 36Z" fill={blue} />
      <Path d="M68 44v28h22" fill="none" stroke={text} strokeWidth={4} />
    </>
  ),
  graph: ({ text }) => (
    <>
      <Path d="M38 88l34-54 48 56Z" fill="none" stroke={text} strokeWidth={3} />
      <Circle cx={72} cy={34} r={17} fill={blue} />
      <Circle cx={38} cy={88} r={13} fill={yellow} />
      <Circle cx={120} cy={90} r={11} fill={red} />
    </>
  ),
  chart: () => (
    <>
      <Rect x={34} y={80} width={28} height={33} fill={yellow} />
      <Rect x={68} y={36} width={28} height={77} fill={blue} />
      <Rect x={102} y={62} width={28} height={51} fill={red} />
    </>
  ),
  lock: ({ text, background }) => (
    <>
      <Path d="M52 58V42a22 22 0 0 1 44 0v16" fill="none" stroke={text} strokeWidth={6} />
      <Rect x={38} y={56} width={72} height={57} fill={blue} />
      <Circle cx={74} cy={84} r={10} fill={background} />
    </>
  ),
  error: ({ text }) => (
    <>
      <Path d="M77 22l40 72-62-38Z" fill={red} />
      <Path d="M26 113L78 20" stroke={text} strokeWidth={4} />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactNode>;

export type ArtworkName = keyof typeof DRAWINGS;

export function Artwork({ name }: { name: ArtworkName }) {
  const { colors } = useTheme();
  return (
    <Svg width={170} height={116} viewBox="0 0 170 116" aria-hidden>
      <Circle cx={118} cy={40} r={38} fill={colors.surfaceMuted} />
      {DRAWINGS[name](colors)}
      <Rect y={112} width={170} height={3} fill={colors.text} />
    </Svg>
  );
}
