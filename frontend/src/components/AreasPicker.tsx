import type { ReactElement } from 'react';
import { useServerConfig } from '../hooks/useServerConfig';
import { CheckboxChips } from './common/Chip';

interface AreasProps {
  city: string;
  value: string[];
  onChange(areas: string[]): void;
}

export function AreasPicker({ city, value, onChange }: AreasProps): ReactElement {
  const known = useServerConfig()
    ?.cities.find(({ name }) => name === city)
    ?.localities.map(({ name }) => name);
  return (
    <CheckboxChips
      label="Preferred areas"
      options={[...new Set([...(known ?? []), ...value])]}
      value={value}
      onChange={onChange}
    />
  );
}
