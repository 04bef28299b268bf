import type { ReactElement } from 'react';

const UNSEEN = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  clipPath: 'inset(50%)',
} as const;

export function Announcement({ text }: { text: string }): ReactElement {
  return (
    <div role="alert" style={UNSEEN}>
      {text}
    </div>
  );
}
