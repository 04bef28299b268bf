import { SECOND } from '@rel/domain/rules/ist';
import { type DOMAttributes, useRef, useState } from 'react';
import { useDialogOpen } from '../../services/dialogs';

const HOLD_MS = 4 * SECOND;
const RESULT_MS = SECOND;

/**
 * Whether the board must keep still, so that a click meant for one lead cannot land on another: while the
 * pointer moves over rows, or a dialog is open. A pointer left at rest lets go, and so does a click.
 */
export function useHold(): { held: boolean; pointerWatch: DOMAttributes<HTMLElement> } {
  const [pointing, setPointing] = useState(false);
  const dialogOpen = useDialogOpen();
  const atRest = useRef<number>(undefined);
  const clickedAt = useRef(-Infinity);
  return {
    held: pointing || dialogOpen,
    pointerWatch: {
      onPointerMove({ target, timeStamp }) {
        // A click's result is let through, though the hand is still moving.
        setPointing(
          (target as Element).closest('table') !== null && timeStamp > clickedAt.current + RESULT_MS,
        );
        clearTimeout(atRest.current);
        atRest.current = window.setTimeout(() => setPointing(false), HOLD_MS);
      },
      onPointerLeave: () => setPointing(false),
      onClick({ timeStamp }) {
        clickedAt.current = timeStamp;
        setPointing(false);
      },
    },
  };
}
