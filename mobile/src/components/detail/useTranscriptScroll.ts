import { useCallback, useRef } from 'react';
import type {
  HostInstance,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** After the user scrolls, the transcript does not move by itself for this long. */
const MANUAL_SCROLL_TIMEOUT_MS = 4000;

export type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

function measureFrame(element: HostInstance): Promise<{ top: number; height: number }> {
  return new Promise((resolve) => {
    element.measureInWindow((_left, top, _width, height) => resolve({ top, height }));
  });
}

/** Keeps the spoken word between the sticky player and the bottom of the viewport. */
export function useTranscriptScroll() {
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const playerHeightRef = useRef(0);
  const suspendedUntilRef = useRef(0);

  const scrollToWord = useCallback(
    async (wordElement: HostInstance) => {
      if (viewportRef.current === null || Date.now() < suspendedUntilRef.current) {
        return;
      }
      const [viewport, word] = await Promise.all([
        measureFrame(viewportRef.current),
        measureFrame(wordElement),
      ]);
      const minTop = viewport.top + playerHeightRef.current;
      // The viewport's last line is under the footer's fade.
      const maxTop = viewport.top + viewport.height - 2 * word.height;
      if (word.top < minTop || word.top > maxTop) {
        scrollViewRef.current?.scrollTo({
          // The previous line stays visible above the word.
          y: scrollOffsetRef.current + word.top - minTop - word.height,
          animated: !isMotionReduced,
        });
      }
    },
    [isMotionReduced],
  );

  return {
    viewportRef,
    scrollViewRef,
    scrollToWord,
    handlePlayerLayout({ nativeEvent }: LayoutChangeEvent) {
      playerHeightRef.current = nativeEvent.layout.height;
    },
    handleScroll({ nativeEvent }: ScrollEvent) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
    handleDragStart() {
      suspendedUntilRef.current = Infinity;
    },
    handleDragEnd() {
      suspendedUntilRef.current = Date.now() + MANUAL_SCROLL_TIMEOUT_MS;
    },
  };
}
