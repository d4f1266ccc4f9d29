import { useCallback, useRef, type ReactNode } from 'react';

const SLOP = 12;

type Press = { x: number; y: number; direction?: 'sideways' | 'vertical' };

/**
 * Keeps a browser from taking a swipe for something else. Its class, in public/index.html, leaves a
 * finger free to scroll.
 */
export function SwipeSurface({ children }: { children: ReactNode }) {
  const press = useRef<Press>({ x: 0, y: 0 });

  // Chromium follows a flick with a fling that moves nothing, and spends the next tap on stopping
  // it. React's own touch listeners are passive, so they cannot prevent that.
  const preventFling = useCallback((surface: HTMLDivElement) => {
    const onTouchMove = (event: TouchEvent) => {
      if (press.current.direction === 'sideways' && event.cancelable) event.preventDefault();
    };
    surface.addEventListener('touchmove', onTouchMove, { passive: false });
    return () => surface.removeEventListener('touchmove', onTouchMove);
  }, []);

  return (
    <div
      ref={preventFling}
      className="swipe-surface"
      onPointerDownCapture={({ clientX, clientY }) => {
        press.current = { x: clientX, y: clientY };
      }}
      onPointerMoveCapture={({ clientX, clientY }) => {
        const across = Math.abs(clientX - press.current.x);
        const down = Math.abs(clientY - press.current.y);
        if (Math.hypot(across, down) <= SLOP) return;
        press.current.direction ??= across > down ? 'sideways' : 'vertical';
      }}
      // A mouse's drag ends with a click on the spot where it began.
      onClickCapture={(event) => {
        const isFromPointer = event.detail > 0;
        if (isFromPointer && press.current.direction) event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}
