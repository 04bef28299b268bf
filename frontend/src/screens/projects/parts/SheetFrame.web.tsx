import { type PointerEvent, type ReactElement, useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { DRAG_STARTS_AT, dragCloses, type SheetFrameProps, SLIDE } from './sheetDrag';

const CONTENTS = { display: 'contents' };
const HANDLE = { touchAction: 'none', cursor: 'grab', outline: 'none' };

function slideUp(offsetY: Animated.Value): void {
  const duration = matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : SLIDE.ms;
  Animated.timing(offsetY, { toValue: 0, duration, useNativeDriver: false }).start();
}

/** The browser's pointer events do the dragging, which keeps Reanimated out of the web build. */
export function SheetFrame({ title, handle, children, style, onClose }: SheetFrameProps): ReactElement {
  const [offsetY] = useState(() => new Animated.Value(SLIDE.from));
  const grip = useRef<HTMLDivElement>(null);
  const start = useRef<{ y: number; at: number }>(null);

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    grip.current?.focus({ preventScroll: true });
    slideUp(offsetY);
    return () => opener?.focus({ preventScroll: true });
  }, [offsetY]);

  function grab({ clientY, timeStamp, target, pointerId }: PointerEvent): void {
    // On the pressed element itself, so that Close still gets its click.
    (target as Element).setPointerCapture(pointerId);
    start.current = { y: clientY, at: timeStamp };
  }

  function follow({ clientY, buttons }: PointerEvent): void {
    if (start.current && buttons) offsetY.setValue(Math.max(0, clientY - start.current.y - DRAG_STARTS_AT));
  }

  function release({ clientY, timeStamp }: PointerEvent): void {
    if (!start.current) return;
    const distance = clientY - start.current.y;
    const speed = (1000 * distance) / (timeStamp - start.current.at);
    start.current = null;
    if (dragCloses(distance, speed)) onClose();
    else slideUp(offsetY);
  }

  return (
    <div style={CONTENTS} onKeyDownCapture={({ key }) => key === 'Escape' && onClose()}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[style, { transform: [{ translateY: offsetY }] }]}
      >
        <div
          ref={grip}
          tabIndex={-1}
          style={HANDLE}
          onPointerDown={grab}
          onPointerMove={follow}
          onPointerUp={release}
          onPointerCancel={() => slideUp(offsetY)}
        >
          {handle}
        </div>
        {children}
      </Animated.View>
    </div>
  );
}
