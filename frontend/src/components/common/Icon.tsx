import type { ReactElement } from 'react';
import { usePalette } from '../../hooks/usePalette';
import { Glyph } from './Glyph';
import type { IconName } from './iconPaths';

export type { IconName };

interface IconProps<Name> {
  name: Name;
  size?: number;
  color?: string;
}

/** Decoration only: screen readers skip it, so say its meaning in words beside it. */
export function Icon({ name, size = 24, color }: IconProps<IconName>): ReactElement {
  const { quietText } = usePalette();
  return <Glyph name={name} size={size} color={color ?? quietText} />;
}

export function PaperIcon({ name, size, color }: IconProps<string>): ReactElement {
  return <Icon name={name as IconName} size={size} color={color} />;
}
