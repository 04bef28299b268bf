import { rangeOfType } from '@rel/domain/rules/configurations';
import { rupeesRange } from '@rel/domain/rules/money';
import { MAX_AGENTS_COUNTED } from '@rel/domain/rules/buyers';
import type { PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { ReactElement } from 'react';
import { PagedTable } from '../../components/DataTable';
import { Section } from '../../components/Page';
import { PageLink } from '../../components/PageLink';
import { SearchBox } from '../../components/SearchBox';
import { useApiList } from '../../hooks/useApi';
import { useSearch } from '../../hooks/useListParams';
import { BookButton } from '../leads/BookButton';

interface ProjectRef {
  id: string;
  name: string;
}

function projectLink({ id, name }: ProjectRef): ReactElement {
  return <PageLink to={`/projects/${id}`}>{name}</PageLink>;
}

function MatchingProjects({ buyer }: { buyer: PlatformBuyer }): ReactElement {
  const pages = useApiList('GET /ops/buyers/{id}/suggestions', { params: { id: buyer.id } });
  return (
    <PagedTable
      label="Projects that fit"
      // A row keyed by its project keeps an open booking form on that project when the list changes.
      pages={{ ...pages, items: pages.items.map((fit) => ({ ...fit, ...fit.project })) }}
      empty="No verified project has this configuration within the budget. Search for one, or edit the buyer's needs."
      columns={{
        Project: projectLink,
        Locality: ({ locality, in_wanted_area }) => `${locality}${in_wanted_area ? ' (wanted)' : ''}`,
        Price: ({ price_min, price_max }) => rupeesRange(price_min, price_max),
        Score: ({ score }) => score,
        'Agents in reach (approx.)': ({ agents_in_reach }) =>
          agents_in_reach < MAX_AGENTS_COUNTED ? agents_in_reach : `${MAX_AGENTS_COUNTED}+`,
        Visit: (project) => <BookButton buyer={buyer} project={project} />,
      }}
    />
  );
}

/** For a buyer who asks for a project by name, whatever its price. */
function SearchResults({ buyer, q }: { buyer: PlatformBuyer; q: string }): ReactElement {
  const pages = useApiList('GET /ops/projects', { query: { q, state: 'verified' } }, { keepPrevious: true });
  const items = pages.items.map((project) => ({
    ...project,
    unit: rangeOfType(
      project.configurations.filter(({ sold_out }) => !sold_out),
      buyer.config_wanted,
    ),
  }));
  return (
    <PagedTable
      label="Projects found"
      pages={{ ...pages, items }}
      empty="No verified project matches."
      columns={{
        Project: projectLink,
        Locality: ({ locality }) => locality,
        Price: ({ unit }) =>
          unit ? rupeesRange(unit.price_min, unit.price_max) : `No ${buyer.config_wanted} for sale`,
        Score: ({ score }) => score,
        Visit: (project) => project.unit && <BookButton buyer={buyer} project={project} />,
      }}
    />
  );
}

export function ProjectSuggestions({ buyer }: { buyer: PlatformBuyer }): ReactElement {
  const [q] = useSearch();
  return (
    <Section
      title={q ? 'Projects found' : 'Projects that fit'}
      actions={<SearchBox label="Search all verified projects" />}
    >
      {q ? <SearchResults buyer={buyer} q={q} /> : <MatchingProjects buyer={buyer} />}
    </Section>
  );
}
