import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph';
import { ICON_PATHS } from './iconPaths';

const UNSHRINKING = { flexShrink: 0 };

/** A path is there in the first frame, whereas the icon font is a download of 1.3 MB. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} style={UNSHRINKING}>
      <path d={ICON_PATHS[name]} fill={color} />
    </svg>
  );
}
