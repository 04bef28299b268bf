import { TextField } from '@mui/material';
import { useDebounced } from '@rel/domain/client/forms';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { NavigationType, useNavigationType } from 'react-router';
import { useSearch } from '../hooks/useListChoices';

/** Sets the page's search, which `useSearch` gives, once typing pauses. */
export function SearchBox({ label }: { label: string }): ReactElement {
  const [q, setSearch] = useSearch();
  const [text, setText] = useState(q);
  const settled = useDebounced(text.trim());
  const search = useEffectEvent((words: string) => words === q || setSearch(words));
  useEffect(() => void search(settled), [settled]);

  // Typing replaces the address. Any other change, as by the menu or Back, overrules what was typed.
  const typed = useNavigationType() === NavigationType.Replace;
  const [lastQ, setLastQ] = useState(q);
  if (q !== lastQ) {
    setLastQ(q);
    if (!typed) setText(q);
  }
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
