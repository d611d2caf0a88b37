import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 744;
const MIN_TABLET_HEIGHT = 600;

/** True in a window with room for the sidebar and a list beside its detail. A phone in landscape is too short. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}
