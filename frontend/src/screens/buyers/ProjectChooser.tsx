import { useDebounced } from '@rel/domain/client/forms';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { QueryView } from '../../components/common/QueryView';
import { SearchField } from '../../components/common/SearchField';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { useApiQuery } from '../../hooks/useApi';
import { useRowShiftGuard } from '../../hooks/useRowShiftGuard';

const MATCHES_SHOWN = 4;

interface ChooserProps {
  /** Empty while none is chosen. */
  projectId: string;
  onChange(projectId: string): void;
}

function ProjectSearch({ onChange }: Pick<ChooserProps, 'onChange'>): ReactElement {
  const [typed, setTyped] = useState('');
  const query = { q: useDebounced(typed.trim()), limit: MATCHES_SHOWN };
  const matches = useApiQuery('GET /projects', { query }, { keepPrevious: true });
  return (
    <>
      <SearchField label="Search verified projects" value={typed} onChange={setTyped} />
      <QueryView query={matches} skeleton={<Skeleton count={1} />}>
        {({ items }) =>
          items.length ? (
            items.map(({ id, name, locality }) => (
              <Chip
                key={id}
                role="button"
                label={`${name}, ${locality}`}
                chosen={false}
                onPress={() => onChange(id)}
              />
            ))
          ) : (
            <Text tone="neutral">No verified project matches. Try its locality or developer.</Text>
          )
        }
      </QueryView>
    </>
  );
}

function ChosenProject({ projectId, onChange }: ChooserProps): ReactElement {
  const project = useApiQuery('GET /projects/{id}', { params: { id: projectId } });
  return (
    <>
      <QueryView query={project} skeleton={<Skeleton count={1} />}>
        {({ name, locality }) => (
          <Text variant="bodyLarge">
            {name}, {locality}
          </Text>
        )}
      </QueryView>
      <Button mode="outlined" label="Change project" onPress={() => onChange('')} />
    </>
  );
}

export function ProjectChooser(props: ChooserProps): ReactElement {
  // Choosing replaces the matches, and the calendar moves up to where they were.
  useRowShiftGuard([props.projectId]);
  return props.projectId ? <ChosenProject {...props} /> : <ProjectSearch onChange={props.onChange} />;
}
