import { ToggleButton, ToggleButtonGroup } from '@mui/material';
import type { ReactElement } from 'react';

interface ViewToggleProps<View extends string> {
  views: Record<View, { label: string }>;
  view: View;
  onChange(view: View): void;
}

/** Chooses which rows a list shows. One view is always chosen. */
export function ViewToggle<View extends string>({
  views,
  view,
  onChange,
}: ViewToggleProps<View>): ReactElement {
  return (
    <ToggleButtonGroup
      exclusive
      size="small"
      aria-label="Show"
      value={view}
      onChange={(_, chosen: View | null) => onChange(chosen ?? view)}
    >
      {Object.entries<{ label: string }>(views).map(([value, { label }]) => (
        <ToggleButton
          key={value}
          value={value}
          sx={{ px: 2, textTransform: 'none', color: 'text.secondary' }}
        >
          {label}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
