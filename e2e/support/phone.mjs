import { setTimeout as rest } from 'node:timers/promises';

const FRAME_MS = 16;

export const TOUCH_SCREEN = { hasTouch: true, isMobile: true };
/** An iPhone's, held upright. */
export const NOTCH_AND_HOME_BAR = { top: 47, bottom: 34 };

export async function setSafeArea(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Touches the screen through the browser's input, so that `touch-action` and scrolling apply. Each
 * touch is stamped with the finger's own clock, which keeps its speed true on a busy machine.
 */
export class Finger {
  #session;
  #time;

  constructor(session) {
    this.#session = session;
  }

  async #send(type, point, afterMs) {
    this.#time = this.#time === undefined ? Date.now() : this.#time + afterMs;
    await rest(Math.max(0, this.#time - Date.now()));
    await this.#session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
      timestamp: this.#time / 1000,
    });
  }

  /** `afterMs` counts from the end of the last touch. */
  async tapAt(point, { afterMs = 1000 } = {}) {
    await this.#send('touchStart', point, afterMs - FRAME_MS);
    await this.#send('touchEnd', null, FRAME_MS);
  }

  async tap(locator, options) {
    await locator.waitFor();
    const point = await centreOf(locator);
    await this.tapAt(point, options);
    return point;
  }

  /** Moves slowly, and comes to rest before it lifts. */
  drag(locator, { right = 0, down = 0 }) {
    return this.#slide(locator, { right, down, steps: 20, liftAfterMs: 200 });
  }

  flick(locator, { right }) {
    return this.#slide(locator, { right, down: 0, steps: 4, liftAfterMs: 1 });
  }

  async #slide(locator, { right, down, steps, liftAfterMs }) {
    const { x, y } = await centreOf(locator);
    await this.#send('touchStart', { x, y }, 1000);
    for (let step = 1; step <= steps; step++) {
      const point = { x: x + (right * step) / steps, y: y + (down * step) / steps };
      await this.#send('touchMove', point, FRAME_MS);
    }
    await this.#send('touchEnd', null, liftAfterMs);
  }
}
