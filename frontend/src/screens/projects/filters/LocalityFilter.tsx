import { localityKey } from '@rel/domain/rules/projects';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Choice } from '../../../components/common/Choice';
import { Line } from '../../../components/common/Line';
import { SearchField } from '../../../components/common/SearchField';
import { Words } from '../../../components/common/Words';
import { useMe } from '../../../hooks/useMe';
import { asChoice, type CriteriaProps, sameLocalities } from './criteria';

const MAX_SHOWN = 16;

/** Absent for an agent whose profile names no areas. */
export function MyAreasChoice({ criteria, onChange }: CriteriaProps): ReactElement | null {
  const areas = useMe().data?.areas ?? [];
  const chosen = sameLocalities(criteria.locality, areas);
  if (!areas.length) return null;
  return (
    <Choice
      label="My areas"
      icon="home-map-marker"
      chosen={chosen}
      onPress={() => onChange({ locality: chosen ? undefined : asChoice(areas) })}
    />
  );
}

export function LocalityFilter(
  props: CriteriaProps & { known: { name: string; count: number }[] },
): ReactElement {
  const { criteria, onChange, known } = props;
  const [sought, setSought] = useState('');
  const chosen = criteria.locality ?? [];
  const busiest = known
    .filter(({ name }) => localityKey(name).includes(localityKey(sought)))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_SHOWN)
    .map(({ name }) => name);
  const shown = [...new Map([...chosen, ...busiest].map((name) => [localityKey(name), name]))].sort();
  return (
    <>
      {known.length > MAX_SHOWN && (
        <SearchField label={`Find among ${known.length} localities`} value={sought} onChange={setSought} />
      )}
      <Line wrap role="group" aria-label="Localities" style={styles.choices}>
        <MyAreasChoice criteria={criteria} onChange={onChange} />
        {shown.map(([key, name]) => {
          const others = chosen.filter((other) => localityKey(other) !== key);
          const on = others.length < chosen.length;
          const toggle = (): void => onChange({ locality: asChoice(on ? others : [...others, name]) });
          return <Choice key={key} label={name} chosen={on} onPress={toggle} />;
        })}
      </Line>
      {sought && !busiest.length ? (
        <Words tone="neutral">No locality with a project has that name.</Words>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ choices: { rowGap: 0 } });
