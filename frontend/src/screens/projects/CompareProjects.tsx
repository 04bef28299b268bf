import { smallPicture } from '@rel/domain/rules/projects';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Empty } from '../../components/common/Empty';
import { Line } from '../../components/common/Line';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { Photo } from '../../components/common/Photo';
import { Words } from '../../components/common/Words';
import { useGoTo } from '../../hooks/useGoTo';
import { usePalette } from '../../hooks/usePalette';
import { type KnownProject, useProject } from '../../hooks/useProject';
import type { ScreenProps } from '../../navigation/params';
import { RADIUS, READING_WIDTH, SPACE } from '../../styles/theme';
import { compare, type ComparedRow } from './comparison';
import { LoadedAgo } from './parts/LoadedAgo';
import { Tap } from './parts/Tap';

/** Stays above the rows as they scroll, so that each column keeps its name. */
function ColumnHeads({ projects }: { projects: KnownProject[] }): ReactElement {
  const { card, outline } = usePalette();
  const goTo = useGoTo();
  return (
    <View style={[styles.heads, { backgroundColor: card, borderColor: outline }]}>
      <Line style={[styles.column, styles.cells, styles.headCells]}>
        {projects.map(({ id, name, photos: [cover] }) => (
          <Tap key={id} onPress={() => goTo.navigate('ProjectDetail', { id })} style={styles.head}>
            <Photo path={cover && smallPicture(cover)} style={styles.photo} />
            <Words variant="labelLarge" bold tone="primary" numberOfLines={2}>
              {name}
            </Words>
          </Tap>
        ))}
      </Line>
    </View>
  );
}

function Row({
  row: { label, cells },
  projects,
}: {
  row: ComparedRow;
  projects: KnownProject[];
}): ReactElement {
  const { outline, successTint } = usePalette();
  return (
    <View role="group" aria-label={label} style={[styles.row, { borderColor: outline }]}>
      <Words variant="bodySmall" tone="neutral" style={styles.inset}>
        {label}
      </Words>
      <Line style={styles.cells}>
        {cells.map(({ text, best }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${projects[index]?.name}: ${text}${best ? ', the best' : ''}`}
            style={[styles.cell, styles.inset, best && { backgroundColor: successTint }]}
          >
            <Words bold={best} tone={best ? 'success' : undefined} style={styles.value}>
              {text}
            </Words>
          </View>
        ))}
      </Line>
    </View>
  );
}

export default function CompareProjects({
  route: { params },
  navigation,
}: ScreenProps<'CompareProjects'>): ReactElement {
  const ids = [...new Set(params?.ids?.split(',').filter(Boolean))];
  const asked = [useProject(ids[0]), useProject(ids[1]), useProject(ids[2])].slice(0, ids.length);
  const listed = asked.filter(({ error }) => error?.retryable !== false);
  const awaited = listed.find(({ data }) => !data);
  const projects = listed.flatMap(({ data }) => data ?? []);
  const [oldest] = [...listed].sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt);

  if (!oldest || listed.length < 2)
    return (
      <Page>
        <Empty
          icon="compare-horizontal"
          title="Pick two or three projects"
          hint={
            listed.length < asked.length
              ? 'A project that you picked is no longer listed.'
              : 'Tick Compare on their cards.'
          }
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Page>
    );
  if (awaited)
    return (
      <Page>
        <Loaded query={awaited}>{() => null}</Loaded>
      </Page>
    );
  return (
    <>
      <ColumnHeads projects={projects} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.sections]}>
        <LoadedAgo query={oldest} />
        {listed.length < asked.length && (
          <Callout
            tone="warning"
            icon="alert-outline"
            text="A project that you picked is no longer listed."
          />
        )}
        {compare(projects).map(({ title, rows }) => (
          <Panel key={title} style={styles.section}>
            <Words variant="titleMedium" role="heading" aria-level={2} bold style={styles.inset}>
              {title}
            </Words>
            {rows.map((row) => (
              <Row key={row.label} row={row} projects={projects} />
            ))}
          </Panel>
        ))}
        <Words variant="bodySmall" tone="neutral" style={styles.inset}>
          Bold green marks the best value in a row.
        </Words>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  heads: { borderBottomWidth: 1 },
  headCells: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  head: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    paddingHorizontal: 6,
  },
  photo: { aspectRatio: 1.8, maxHeight: 96, width: '100%', borderRadius: RADIUS.field },
  sections: { padding: SPACE.sm, paddingBottom: SPACE.lg, gap: SPACE.sm },
  section: { paddingHorizontal: 7, paddingTop: 12, paddingBottom: SPACE.sm, gap: 6 },
  row: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 6, gap: 2 },
  cells: { alignItems: 'stretch', gap: SPACE.xs },
  cell: { flex: 1, minWidth: 0, borderRadius: RADIUS.field, paddingVertical: SPACE.xs },
  inset: { paddingHorizontal: 6 },
  value: { letterSpacing: 0 },
});
