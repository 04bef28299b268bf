import { TextField } from '@mui/material';
import { useSettled } from '@rel/domain/client/forms';
import { type ReactElement, useEffect, useState } from 'react';

/** Calls `onSearch`, which must be stable, such as a state setter, once typing pauses. */
export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch(text: string): void;
}): ReactElement {
  const [text, setText] = useState('');
  const settled = useSettled(text.trim());
  useEffect(() => onSearch(settled), [settled, onSearch]);
  return (
    <TextField
      type="search"
      size="small"
      label={label}
      value={text}
      onChange={({ target }) => setText(target.value)}
      sx={{ width: 360, maxWidth: '100%' }}
    />
  );
}
