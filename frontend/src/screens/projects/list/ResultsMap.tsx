import { useDebounced } from '@rel/domain/client/forms';
import { rupeesShort } from '@rel/domain/rules/money';
import type { ListedProject } from '@rel/domain/schemas/project';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyView } from '../../../components/common/EmptyView';
import { QueryView } from '../../../components/common/QueryView';
import { Skeleton } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';
import { PinMap } from '../../../components/map/PinMap';
import type { Bounds, Pin } from '../../../components/map/pins';
import { useApiQuery } from '../../../hooks/useApi';
import { SPACE } from '../../../styles/theme';
import { earningLabel, isSoldOut, projectCount } from '../format';
import { LastUpdated } from '../parts/LastUpdated';
import { describeEmptyResults } from './emptyResults';
import { ProjectCard } from './ProjectCard';
import type { Results } from './useResults';

const CARD_WIDTH = 440;

function toPin(project: ListedProject): Pin {
  const { id, lat, lng, name, matching } = project;
  if (isSoldOut(project)) return { id, lat, lng, label: 'Sold out', accessibilityLabel: `${name}, sold out` };
  return {
    id,
    lat,
    lng,
    label: rupeesShort(matching.earning_max),
    accessibilityLabel: `${name}, earn ${earningLabel(matching)}`,
  };
}

/** The list's results as pins. Where there are too many, it shows the first of those in view. */
export function ResultsMap({ results }: { results: Results }): ReactElement {
  const { query, pages, unreachable } = results;
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [view, setView] = useState<Bounds>();
  const [wanted, bounds] = [JSON.stringify(query), useDebounced(view)];
  const everywhere = useApiQuery('GET /projects/map', { query }, { keepPrevious: true });
  const crowded = Boolean(bounds && everywhere.data && everywhere.data.total > everywhere.data.items.length);
  const inView = useApiQuery(
    'GET /projects/map',
    { query: { ...query, ...bounds } },
    { enabled: crowded, keepPrevious: true },
  );

  // Fit the map to the pins once for each query, when its results arrive.
  const arrived = everywhere.isSuccess && !everywhere.isPlaceholderData;
  const [framing, setFraming] = useState('');
  if (arrived && framing !== wanted) {
    setFraming(wanted);
    setView(undefined);
  }

  const inViewShown = crowded && view && inView.isSuccess ? inView.data : undefined;
  // Without a network, the pages that the list loaded stand in.
  const listed = pages.first && { items: pages.items, total: pages.first.total };
  const stuck = !arrived && (everywhere.isPaused || everywhere.isError);
  const found = stuck ? listed : (inViewShown ?? everywhere.data);

  if (unreachable || !found || results.total === 0)
    return (
      <ScrollView contentContainerStyle={styles.waiting}>
        <QueryView query={pages} skeleton={<Skeleton count={1} photoHeight={240} />}>
          {() =>
            unreachable || !results.total ? (
              <EmptyView {...describeEmptyResults(results)} />
            ) : (
              <Skeleton count={1} photoHeight={240} />
            )
          }
        </QueryView>
      </ScrollView>
    );

  const { items, total } = found;
  const chosen = items.find(({ id }) => id === chosenId);
  const caption =
    total > items.length
      ? `${items.length} of ${projectCount(total)}${stuck ? '' : ' · zoom in for more'}`
      : `${projectCount(total)}${inViewShown ? ' here' : ''} · pins show the highest earning`;
  return (
    <View style={styles.fill}>
      <Text role="status" variant="bodySmall" tone="neutral" style={styles.caption}>
        {caption}
      </Text>
      <PinMap
        label="Map of the projects"
        pins={items.map(toPin)}
        framing={stuck ? wanted : framing}
        chosenId={chosen?.id}
        onChoose={setChosenId}
        onMove={setView}
      />
      <View style={styles.overlay}>
        <View style={styles.stack}>
          <LastUpdated query={pages} />
          {chosen && <ProjectCard project={chosen} compact />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  waiting: { padding: SPACE.md },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  stack: { width: '100%', maxWidth: CARD_WIDTH, padding: SPACE.sm, gap: SPACE.sm, pointerEvents: 'box-none' },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: 6 },
});
