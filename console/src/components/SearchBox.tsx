import { TextField } from '@mui/material';
import { useDebounced } from '@rel/domain/client/forms';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { NavigationType, useNavigationType } from 'react-router';
import { useSearch } from '../hooks/useListParams';

/** Sets the page's search, which `useSearch` gives, once typing pauses. */
export function SearchBox({ label }: { label: string }): ReactElement {
  const [q, setSearch] = useSearch();
  const [text, setText] = useState(q);
  const debounced = useDebounced(text.trim());
  const search = useEffectEvent((value: string) => value === q || setSearch(value));
  useEffect(() => void search(debounced), [debounced]);

  // Typing replaces the URL. Any other navigation, such as the menu or Back, resets the text.
  const fromTyping = useNavigationType() === NavigationType.Replace;
  const [lastQ, setLastQ] = useState(q);
  if (q !== lastQ) {
    setLastQ(q);
    if (!fromTyping) setText(q);
  }
  return (
    <TextField
      type="search"
      size="small"
      label={label}
      value={text}
      onChange={({ target }) => setText(target.value)}
      slotProps={{ htmlInput: { maxLength: 100 } }}
      sx={{ width: 360, maxWidth: '100%' }}
    />
  );
}
