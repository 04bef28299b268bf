import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { IconName } from './iconPaths';

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export function Glyph(props: GlyphProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden {...props} />;
}
