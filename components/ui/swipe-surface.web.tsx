import { useRef, type ReactNode } from 'react';

const SLOP = 12;

/**
 * A browser ends a drag with a click on the spot where it began. This swallows that click. Its
 * class, in public/index.html, leaves a finger free to scroll.
 */
export function SwipeSurface({ children }: { children: ReactNode }) {
  const press = useRef({ x: 0, y: 0, hasMoved: false });
  return (
    <div
      className="swipe-surface"
      onPointerDownCapture={({ clientX, clientY }) => {
        press.current = { x: clientX, y: clientY, hasMoved: false };
      }}
      onPointerMoveCapture={({ clientX, clientY }) => {
        const { x, y } = press.current;
        press.current.hasMoved ||= Math.hypot(clientX - x, clientY - y) > SLOP;
      }}
      onClickCapture={(event) => {
        const isFromPointer = event.detail > 0;
        if (isFromPointer && press.current.hasMoved) event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}
