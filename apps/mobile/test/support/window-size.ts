import { Dimensions } from 'react-native';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844, fontScale: 1 },
  smallPhoneWithLargeText: { width: 320, height: 568, fontScale: 2 },
  tablet: { width: 1180, height: 820, fontScale: 1 },
};

export type WindowName = keyof typeof WINDOW_SIZES;

/** Jest's default window is 750 points wide at 200% text, which selects the tablet layout. */
export function setWindowSize(windowName: WindowName = 'phone') {
  const metrics = { ...WINDOW_SIZES[windowName], scale: 2 };
  Dimensions.set({ window: metrics, screen: metrics });
}
