import type { ReactElement } from 'react';
import { useInstallation } from '../hooks/useInstallation';
import { AnyOf } from './common/Choice';

interface AreasProps {
  city: string;
  value: string[];
  onChange(areas: string[]): void;
}

export function AreasPicker({ city, value, onChange }: AreasProps): ReactElement {
  const known = useInstallation()
    ?.cities.find(({ name }) => name === city)
    ?.localities.map(({ name }) => name);
  return (
    <AnyOf
      label="Preferred areas"
      options={[...new Set([...(known ?? []), ...value])]}
      value={value}
      onChange={onChange}
    />
  );
}
