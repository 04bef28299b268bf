import type { ReactElement } from 'react';
import { usePalette } from '../../../hooks/usePalette';
import { type CachedProject, useToggleSaved } from '../../../hooks/useProject';
import { IconTouchable } from './Touchable';

export function SaveButton({ project, color }: { project: CachedProject; color?: string }): ReactElement {
  const { error } = usePalette();
  const toggle = useToggleSaved();
  return (
    <IconTouchable
      role="checkbox"
      aria-checked={project.saved}
      label={`Save ${project.name}`}
      icon={project.saved ? 'heart' : 'heart-outline'}
      color={color ?? (project.saved ? error : undefined)}
      onPress={() => toggle(project)}
    />
  );
}
