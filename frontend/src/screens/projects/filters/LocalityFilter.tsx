import { localityKey } from '@rel/domain/rules/projects';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Row';
import { SearchField } from '../../../components/common/SearchField';
import { Text } from '../../../components/common/Text';
import { useMe } from '../../../hooks/useMe';
import { useRowShiftGuard } from '../../../hooks/useRowShiftGuard';
import { toFilterValue, type CriteriaProps, sameLocalities } from './criteria';

const MAX_SHOWN = 16;

/** Absent for an agent whose profile names no areas. */
export function MyAreasChip({ criteria, onChange }: CriteriaProps): ReactElement | null {
  const areas = useMe().data?.areas ?? [];
  const chosen = sameLocalities(criteria.locality, areas);
  if (!areas.length) return null;
  return (
    <Chip
      label="My areas"
      icon="home-map-marker"
      chosen={chosen}
      onPress={() => onChange({ locality: chosen ? undefined : toFilterValue(areas) })}
    />
  );
}

const LocalityChip = memo(function LocalityChip({
  name,
  chosen,
  onChange,
}: Pick<CriteriaProps, 'onChange'> & { name: string; chosen: boolean }): ReactElement {
  const toggle = (): void =>
    onChange(({ locality = [] }) => {
      const others = locality.filter((other) => localityKey(other) !== localityKey(name));
      return { locality: toFilterValue(chosen ? others : [...others, name]) };
    });
  return <Chip label={name} chosen={chosen} onPress={toggle} />;
});

export function LocalityFilter(
  props: CriteriaProps & { known: { name: string; count: number }[] },
): ReactElement {
  const { criteria, onChange, known } = props;
  const [search, setSearch] = useState('');
  const chosen = criteria.locality ?? [];
  const busiest = known
    .filter(({ name }) => localityKey(name).includes(localityKey(search)))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_SHOWN)
    .map(({ name }) => name);
  const shown = [...new Map([...chosen, ...busiest].map((name) => [localityKey(name), name]))].sort();
  useRowShiftGuard(
    shown.map(([key]) => key),
    search,
  );
  return (
    <>
      {known.length > MAX_SHOWN && (
        <SearchField label={`Find among ${known.length} localities`} value={search} onChange={setSearch} />
      )}
      <Row wrap role="group" aria-label="Localities" style={styles.choices}>
        <MyAreasChip criteria={criteria} onChange={onChange} />
        {shown.map(([key, name]) => (
          <LocalityChip
            key={key}
            name={name}
            chosen={chosen.some((one) => localityKey(one) === key)}
            onChange={onChange}
          />
        ))}
      </Row>
      {search && !busiest.length ? (
        <Text tone="neutral">No locality with a project has that name.</Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ choices: { rowGap: 0 } });
