import { Platform, type GestureResponderEvent } from 'react-native';

const WITHIN_MS = 300;
const WITHIN_POINTS = 24;

let lastTap = { time: -Infinity, x: 0, y: 0 };

/**
 * Whether this press is the second half of a double tap, on any control. The first half has often
 * moved another row or button under the finger by then.
 */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  // A browser counts the clicks itself.
  if (Platform.OS === 'web') return 'detail' in nativeEvent && Number(nativeEvent.detail) > 1;
  const { timestamp: time, pageX: x, pageY: y } = nativeEvent;
  // A press from a keyboard or a screen reader is no touch, and has no place.
  if (!x && !y) return false;
  const isSecond =
    time - lastTap.time < WITHIN_MS && Math.hypot(x - lastTap.x, y - lastTap.y) < WITHIN_POINTS;
  if (!isSecond) lastTap = { time, x, y };
  return isSecond;
}
