import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
// Longer than a slow double tap, and shorter than it takes to read a question.
const SLOW_DOUBLE_TAP_MS = 800;
const SAME_PLACE_POINTS = 24;

type Tap = { time: number; x: number; y: number; mouseClicks?: number };

let lastTap: Tap | undefined;
let guardedTap: Tap | undefined;

function toTap({ nativeEvent }: GestureResponderEvent): Tap {
  const { timestamp, pageX: x, pageY: y } = nativeEvent;
  if (Platform.OS !== 'web' || !(nativeEvent instanceof MouseEvent)) {
    return { time: timestamp, x, y };
  }
  const isFinger = 'pointerType' in nativeEvent && nativeEvent.pointerType === 'touch';
  const mouseClicks = isFinger ? undefined : nativeEvent.detail;
  return { time: nativeEvent.timeStamp, x, y, mouseClicks };
}

function repeats(first: Tap, tap: Tap): boolean {
  if (Math.hypot(tap.x - first.x, tap.y - first.y) >= SAME_PLACE_POINTS) return false;
  const elapsed = tap.time - first.time;
  if (first === guardedTap) return elapsed < SLOW_DOUBLE_TAP_MS;
  // A browser counts a mouse's clicks itself, at the speed that the person has set.
  return tap.mouseClicks === undefined ? elapsed < DOUBLE_TAP_MS : tap.mouseClicks > 1;
}

/**
 * Whether this press is the second half of a double tap, on any control. The first half has often
 * moved another row or button under the finger by then.
 */
export function isSecondTap(event: GestureResponderEvent): boolean {
  const tap = toTap(event);
  // A press from a keyboard or a screen reader is no touch, and has no place.
  if (!tap.x && !tap.y) return false;
  if (lastTap && repeats(lastTap, tap)) return true;
  lastTap = tap;
  return false;
}

/** Until the returned function is called, even a slow repeat of the last tap is a second half. */
export function guardLastTap(): () => void {
  guardedTap = lastTap;
  return () => {
    guardedTap = undefined;
  };
}
