import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const BOTTOM_THRESHOLD = 40;
/** Below this, as behind a tall request card, the jump button would cover all that the list shows. */
const MIN_VIEWPORT_HEIGHT = 120;

/** Keeps a list at its end as the content grows, until the user scrolls up or expands a row. */
export function useFollowOutput(scrollToEnd: () => void) {
  const isFollowingRef = useRef(true);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const [canJumpToEnd, setCanJumpToEnd] = useState(false);

  function getDistanceToEnd(): number {
    const { offset, contentHeight, viewportHeight } = metricsRef.current;
    return contentHeight - viewportHeight - offset;
  }

  function updateJumpButton() {
    setCanJumpToEnd(!isFollowingRef.current && metricsRef.current.viewportHeight >= MIN_VIEWPORT_HEIGHT);
  }

  function handleResize(sizes: Partial<typeof metricsRef.current>) {
    Object.assign(metricsRef.current, sizes);
    isFollowingRef.current ||= getDistanceToEnd() <= BOTTOM_THRESHOLD;
    updateJumpButton();
    if (isFollowingRef.current) {
      scrollToEnd();
    }
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const previous = metricsRef.current;
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    metricsRef.current = { offset, contentHeight, viewportHeight: nativeEvent.layoutMeasurement.height };
    // The offset also falls when the list replaces estimated row heights with smaller measured ones.
    const isScrollingUp = offset < previous.offset && contentHeight >= previous.contentHeight;
    if (getDistanceToEnd() <= BOTTOM_THRESHOLD) {
      isFollowingRef.current = true;
    } else if (isScrollingUp) {
      isFollowingRef.current = false;
    }
    updateJumpButton();
  }

  const stopFollowing = useCallback(() => {
    isFollowingRef.current = false;
  }, []);

  function jumpToEnd() {
    isFollowingRef.current = true;
    setCanJumpToEnd(false);
    scrollToEnd();
  }

  return { canJumpToEnd, handleResize, handleScroll, stopFollowing, jumpToEnd };
}
