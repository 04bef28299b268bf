import { smallPicture } from '@rel/domain/rules/projects';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { EmptyView } from '../../components/common/EmptyView';
import { Page } from '../../components/common/Page';
import { Photo } from '../../components/common/Photo';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePalette } from '../../hooks/usePalette';
import { type CachedProject, useProject } from '../../hooks/useProject';
import type { ScreenProps } from '../../navigation/params';
import { useEarningsHidden } from '../../stores/buyerMode';
import { RADIUS, READING_WIDTH, SPACE } from '../../styles/theme';
import { compare, type ComparedRow } from './comparison';
import { LastUpdated } from './parts/LastUpdated';
import { Touchable } from './parts/Touchable';

/** Stays above the rows as they scroll, so that each column keeps its name. */
function ColumnHeads({ projects }: { projects: CachedProject[] }): ReactElement {
  const { card, outline } = usePalette();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.heads, { backgroundColor: card, borderColor: outline }]}>
      <Row style={[styles.column, styles.cells, styles.headCells]}>
        {projects.map(({ id, name, photos: [cover] }) => (
          <Touchable
            key={id}
            onPress={() => navigation.navigate('ProjectDetail', { id })}
            style={styles.head}
          >
            <Photo path={cover && smallPicture(cover)} style={styles.photo} />
            <Text variant="labelLarge" bold tone="primary" numberOfLines={2}>
              {name}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

function ComparisonRow({
  row: { label, cells },
  projects,
}: {
  row: ComparedRow;
  projects: CachedProject[];
}): ReactElement {
  const { outline, successTint } = usePalette();
  return (
    <View role="group" aria-label={label} style={[styles.row, { borderColor: outline }]}>
      <Text variant="bodySmall" tone="neutral" style={styles.inset}>
        {label}
      </Text>
      <Row style={styles.cells}>
        {cells.map(({ text, best }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${projects[index]?.name}: ${text}${best ? ', the best' : ''}`}
            style={[styles.cell, styles.inset, best && { backgroundColor: successTint }]}
          >
            <Text bold={best} tone={best ? 'success' : undefined} style={styles.value}>
              {text}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

export default function CompareProjects({
  route: { params },
  navigation,
}: ScreenProps<'CompareProjects'>): ReactElement {
  const earningsHidden = useEarningsHidden();
  const ids = [...new Set(params?.ids?.split(',').filter(Boolean))];
  const requested = [useProject(ids[0]), useProject(ids[1]), useProject(ids[2])].slice(0, ids.length);
  const listed = requested.filter(({ error }) => error?.retryable !== false);
  const loading = listed.find(({ data }) => !data);
  const projects = listed.flatMap(({ data }) => data ?? []);
  const [oldest] = [...listed].sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt);

  if (!oldest || listed.length < 2)
    return (
      <Page>
        <EmptyView
          icon="compare-horizontal"
          title="Pick two or three projects"
          hint={
            listed.length < requested.length
              ? 'A project that you picked is no longer listed.'
              : 'Tick Compare on their cards.'
          }
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Page>
    );
  if (loading)
    return (
      <Page>
        <QueryView query={loading}>{() => null}</QueryView>
      </Page>
    );
  return (
    <>
      <ColumnHeads projects={projects} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.sections]}>
        <LastUpdated query={oldest} />
        {listed.length < requested.length && (
          <Callout
            tone="warning"
            icon="alert-outline"
            text="A project that you picked is no longer listed."
          />
        )}
        {compare(projects, earningsHidden).map(({ title, rows }) => (
          <Card key={title} style={styles.section}>
            <Text variant="titleMedium" role="heading" aria-level={2} bold style={styles.inset}>
              {title}
            </Text>
            {rows.map((row) => (
              <ComparisonRow key={row.label} row={row} projects={projects} />
            ))}
          </Card>
        ))}
        <Text variant="bodySmall" tone="neutral" style={styles.inset}>
          Bold green marks the best value in a row.
        </Text>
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
