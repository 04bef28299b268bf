import { useDebounced } from '@rel/domain/client/forms';
import { MAX_PINS } from '@rel/domain/rules/projectSearch';
import type { ListedProject } from '@rel/domain/schemas/project';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { EmptyView } from '../../../components/common/EmptyView';
import { QueryView } from '../../../components/common/QueryView';
import { Skeleton } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';
import { PinMap } from '../../../components/map/PinMap';
import type { Bounds } from '../../../components/map/pins';
import { useApiQuery } from '../../../hooks/useApi';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { SPACE } from '../../../styles/theme';
import { projectCount } from '../format';
import { IconTouchable } from '../parts/Touchable';
import { describeEmptyResults } from './emptyResults';
import { Freshness } from './Freshness';
import { ProjectCard } from './ProjectCard';
import { groupBySite, type Site, toPin } from './sites';
import type { Results } from './useResults';

const CARD_WIDTH = 440;

/** The first of the results that lie within `bounds`, and how many do. */
function usePinned(
  { source, waiting, query, pages, kept }: Results,
  bounds: Bounds | undefined,
): { items: ListedProject[]; total: number; final: boolean } {
  const fromServer = source === 'server';
  const { data, isPlaceholderData } = useApiQuery(
    'GET /projects/map',
    fromServer ? { query: { ...query, ...bounds } } : {},
    {
      enabled: fromServer,
      keepPrevious: true,
    },
  );
  // While the map is only moving, the pins of its last view stay.
  if (fromServer && data && (bounds || !isPlaceholderData))
    return {
      ...data,
      final: true,
      items: data.items.map((item) => ({ ...item, saved: kept?.savedIds.has(item.id) ?? item.saved })),
    };
  const { south = -90, north = 90, west = -180, east = 180 } = bounds ?? {};
  const inView = pages.items.filter(
    ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
  return { items: inView.slice(0, MAX_PINS), total: inView.length, final: !fromServer && !waiting };
}

function SitePager({
  site,
  at,
  onChoose,
}: {
  site: Site;
  at: number;
  onChoose(id: string): void;
}): ReactElement {
  const step = (by: number): void => onChoose((site[(at + by + site.length) % site.length] ?? site[0]).id);
  return (
    <Card style={styles.pager}>
      <IconTouchable icon="chevron-left" label="Previous project here" onPress={() => step(-1)} />
      <Text variant="labelLarge" aria-live="polite">
        {at + 1} of {site.length} at this spot
      </Text>
      <IconTouchable icon="chevron-right" label="Next project here" onPress={() => step(1)} />
    </Card>
  );
}

/** The list's results as pins. Where there are too many, it shows the first of those in view. */
export function ResultsMap({ results }: { results: Results }): ReactElement {
  const { query, pages } = results;
  const earningsHidden = useEarningsHidden();
  const wanted = JSON.stringify(query);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [view, setView] = useState<{ of: string; bounds: Bounds }>();
  const settled = useDebounced(view);
  const crowded = (results.total ?? pages.items.length) > MAX_PINS;
  const bounds = crowded && settled?.of === wanted ? settled.bounds : undefined;
  const { items, total, final } = usePinned(results, bounds);

  // The map is fitted to the pins once for each query, when all of them have come.
  const [framing, setFraming] = useState('');
  if (final && framing !== wanted) setFraming(wanted);

  if (!pages.items.length)
    return (
      <ScrollView contentContainerStyle={styles.waiting}>
        <QueryView query={pages} skeleton={<Skeleton count={1} photoHeight={240} />}>
          {() => <EmptyView {...describeEmptyResults(results)} />}
        </QueryView>
      </ScrollView>
    );

  const sites = groupBySite(items);
  const site = sites.find((projects) => projects.some(({ id }) => id === chosenId));
  const chosen = site?.find(({ id }) => id === chosenId);
  const caption =
    total > items.length
      ? `${items.length} of ${projectCount(total)} · zoom in for more`
      : `${projectCount(total)}${bounds ? ' here' : ''} · pins show the ${earningsHidden ? 'lowest price' : 'highest earning'}`;
  return (
    <View style={styles.fill}>
      <Text role="status" variant="bodySmall" tone="neutral" style={styles.caption}>
        {caption}
      </Text>
      <PinMap
        label="Map of the projects"
        pins={sites.map((projects) => toPin(projects, earningsHidden))}
        framing={framing}
        chosenId={site?.[0].id}
        onChoose={setChosenId}
        onMove={(moved) => setView({ of: framing, bounds: moved })}
      />
      <View style={styles.overlay}>
        <View style={styles.stack}>
          {!chosen && <Freshness results={results} />}
          {site && chosen && site.length > 1 && (
            <SitePager site={site} at={site.indexOf(chosen)} onChoose={setChosenId} />
          )}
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
  stack: { width: '100%', maxWidth: CARD_WIDTH, padding: SPACE.sm, gap: SPACE.xs, pointerEvents: 'box-none' },
  pager: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', padding: 0 },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: 6 },
});
