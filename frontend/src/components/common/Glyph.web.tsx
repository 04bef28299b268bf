import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph';
import { ICON_PATHS } from './iconPaths';

const UNSHRINKING = { flexShrink: 0 };

/** Inline SVG draws in the first frame. The icon font would be a 1.3 MB download. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} style={UNSHRINKING}>
      <path d={ICON_PATHS[name]} fill={color} />
    </svg>
  );
}
