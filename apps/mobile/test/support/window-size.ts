import { Dimensions } from 'react-native';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export type WindowName = keyof typeof WINDOW_SIZES;

/** Jest's default window is 750 points wide at 200% text, which selects the tablet layout. */
export function setWindowSize(windowName: WindowName = 'phone') {
  const metrics = { ...WINDOW_SIZES[windowName], scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}
