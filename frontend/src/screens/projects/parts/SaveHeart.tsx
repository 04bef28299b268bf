import type { ReactElement } from 'react';
import { usePalette } from '../../../hooks/usePalette';
import { type KnownProject, useSaving } from '../../../hooks/useProject';
import { IconTap } from './Tap';

export function SaveHeart({ project, color }: { project: KnownProject; color?: string }): ReactElement {
  const { error } = usePalette();
  const toggle = useSaving();
  return (
    <IconTap
      role="checkbox"
      aria-checked={project.saved}
      label={`Save ${project.name}`}
      icon={project.saved ? 'heart' : 'heart-outline'}
      color={color ?? (project.saved ? error : undefined)}
      onPress={() => toggle(project)}
    />
  );
}
