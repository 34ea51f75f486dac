import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 20;

let lastTouch = { controlId: '', timeMs: -Infinity, x: 0, y: 0 };

type DoubleTapGuard = {
  recordTouch: (event: GestureResponderEvent) => void;
  /** Returns whether the current press continues a double tap that began on another control. */
  consumeStrayTap: () => boolean;
};

/** Keeps the second tap of a double tap from pressing a control that the first tap revealed. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const controlId = useId();
  const isStrayRef = useRef(false);
  return {
    recordTouch({ timeStamp, nativeEvent }) {
      const [{ pageX, pageY }] = nativeEvent.changedTouches;
      isStrayRef.current =
        controlId !== lastTouch.controlId &&
        timeStamp - lastTouch.timeMs < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(pageX - lastTouch.x, pageY - lastTouch.y) < DOUBLE_TAP_RADIUS;
      if (!isStrayRef.current) lastTouch = { controlId, timeMs: timeStamp, x: pageX, y: pageY };
    },
    consumeStrayTap() {
      const isStray = isStrayRef.current;
      isStrayRef.current = false;
      return isStray;
    },
  };
}
