import { useDebounced } from '@rel/domain/client/forms';
import { type ReactElement, useState } from 'react';
import { Action } from '../../components/common/Action';
import { Bones } from '../../components/common/Bones';
import { Choice } from '../../components/common/Choice';
import { Loaded } from '../../components/common/Loaded';
import { SearchField } from '../../components/common/SearchField';
import { Words } from '../../components/common/Words';
import { useApiQuery } from '../../hooks/useApi';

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
      <Loaded query={matches} skeleton={<Bones count={1} />}>
        {({ items }) =>
          items.length ? (
            items.map(({ id, name, locality }) => (
              <Choice
                key={id}
                role="button"
                label={`${name}, ${locality}`}
                chosen={false}
                onPress={() => onChange(id)}
              />
            ))
          ) : (
            <Words tone="neutral">No verified project matches. Try its locality or developer.</Words>
          )
        }
      </Loaded>
    </>
  );
}

function ChosenProject({ projectId, onChange }: ChooserProps): ReactElement {
  const project = useApiQuery('GET /projects/{id}', { params: { id: projectId } });
  return (
    <>
      <Loaded query={project} skeleton={<Bones count={1} />}>
        {({ name, locality }) => (
          <Words variant="bodyLarge">
            {name}, {locality}
          </Words>
        )}
      </Loaded>
      <Action mode="outlined" label="Change project" onPress={() => onChange('')} />
    </>
  );
}

export function ProjectChooser(props: ChooserProps): ReactElement {
  return props.projectId ? <ChosenProject {...props} /> : <ProjectSearch onChange={props.onChange} />;
}
