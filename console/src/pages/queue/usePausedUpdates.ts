import { SECOND } from '@rel/domain/rules/ist';
import { type DOMAttributes, useRef, useState } from 'react';
import { useDialogOpen } from '../../services/dialogs';

const POINTER_IDLE_MS = 4 * SECOND;
const RESUME_AFTER_CLICK_MS = SECOND;

/**
 * Pauses the board while the pointer moves over its rows or a dialog is open, since a busy board moves too
 * often to aim at a row. An idle pointer or a click resumes it.
 */
export function usePausedUpdates(): { paused: boolean; pointerHandlers: DOMAttributes<HTMLElement> } {
  const [pointing, setPointing] = useState(false);
  const dialogOpen = useDialogOpen();
  const idleTimer = useRef<number>(undefined);
  const clickedAt = useRef(-Infinity);
  return {
    paused: pointing || dialogOpen,
    pointerHandlers: {
      onPointerMove({ target, timeStamp }) {
        // Stay live briefly after a click, so that its result shows even if the pointer moves.
        setPointing(
          (target as Element).closest('table') !== null &&
            timeStamp > clickedAt.current + RESUME_AFTER_CLICK_MS,
        );
        clearTimeout(idleTimer.current);
        idleTimer.current = window.setTimeout(() => setPointing(false), POINTER_IDLE_MS);
      },
      onPointerLeave: () => setPointing(false),
      onClick({ timeStamp }) {
        clickedAt.current = timeStamp;
        setPointing(false);
      },
    },
  };
}
