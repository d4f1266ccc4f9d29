import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
// Longer than a slow double tap, and shorter than it takes to read a new screen.
const SLOW_DOUBLE_TAP_MS = 800;
const SAME_PLACE_POINTS = 24;

type Tap = { time: number; x: number; y: number; mouseClicks?: number; isGuarded?: boolean };

let lastTap: Tap | undefined;
let strayTouchAt = -Infinity;

function toTap({ nativeEvent }: GestureResponderEvent): Tap {
  const { timestamp, pageX: x, pageY: y } = nativeEvent;
  if (Platform.OS !== 'web' || !(nativeEvent instanceof MouseEvent)) {
    return { time: timestamp, x, y };
  }
  const isFinger = 'pointerType' in nativeEvent && nativeEvent.pointerType === 'touch';
  const mouseClicks = isFinger ? undefined : nativeEvent.detail;
  return { time: nativeEvent.timeStamp, x, y, mouseClicks };
}

const isSamePlace = (a: Tap, b: Tap) => Math.hypot(a.x - b.x, a.y - b.y) < SAME_PLACE_POINTS;

function repeats(first: Tap, tap: Tap): boolean {
  if (!isSamePlace(first, tap)) return false;
  const elapsed = tap.time - first.time;
  if (first.isGuarded) return elapsed < SLOW_DOUBLE_TAP_MS;
  // A browser counts a mouse's clicks itself, at the speed that the person has set.
  return tap.mouseClicks === undefined ? elapsed < DOUBLE_TAP_MS : tap.mouseClicks > 1;
}

/**
 * Whether this press is the second half of a double tap, on any control. The first half has often
 * moved another row or button under the finger by then.
 */
export function isSecondTap(event: GestureResponderEvent): boolean {
  // A press from a keyboard or a screen reader has no place, and in a browser no native event.
  const tap = 'nativeEvent' in event ? toTap(event) : undefined;
  if (!tap?.x && !tap?.y) return false;
  if (lastTap && repeats(lastTap, tap)) return true;
  lastTap = tap;
  return false;
}

/** The last tap puts something else under the finger, so even a slow repeat is a second half. */
export function guardLastTap(): void {
  if (lastTap) lastTap.isGuarded = true;
}

/** For what the person does between two taps, such as typing, which makes them no double tap. */
export function forgetLastTap(): void {
  lastTap = undefined;
}

/** Sees every touch begin, and claims none. */
export function watchTouch(event: GestureResponderEvent): false {
  const touch = toTap(event);
  if (lastTap && !isSamePlace(lastTap, touch)) forgetLastTap();
  strayTouchAt = lastTap?.isGuarded && repeats(lastTap, touch) ? Date.now() : -Infinity;
  return false;
}

/** As `isSecondTap`, for a switch, which does not tell where it was pressed. */
export const isStrayPress = () => Math.abs(Date.now() - strayTouchAt) < SLOW_DOUBLE_TAP_MS;
