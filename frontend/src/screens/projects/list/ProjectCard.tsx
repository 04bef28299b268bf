import { formatIstMonth } from '@rel/domain/rules/ist';
import type { ListedProject } from '@rel/domain/schemas/project';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { ScorePill, VerifiedPill } from '../../../components/common/Pill';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePalette } from '../../../hooks/usePalette';
import { toggleShortlisted, useIsShortlisted } from '../../../stores/shortlist';
import { RADIUS, SPACE } from '../../../styles/theme';
import { formatPrices, formatUnitTypes } from '../format';
import { EarningLine } from '../parts/EarningLine';
import { SaveButton } from '../parts/SaveButton';
import { Touchable } from '../parts/Touchable';

/** Lower on a short phone, so that a whole card fits on its screen. */
export function useCoverHeight(): number {
  return useWindowDimensions().height < 640 ? 112 : 168;
}

interface CardProps {
  project: ListedProject;
  /** With the photo at its side, to stand over the map. */
  compact?: boolean;
}

function CompareCheckbox({ project }: CardProps): ReactElement {
  const { primaryText } = usePalette();
  const picked = useIsShortlisted(project.id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={picked}
      aria-label={`Compare ${project.name}`}
      onPress={() => toggleShortlisted(project.id)}
    >
      <Icon
        name={picked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={20}
        color={picked ? primaryText : undefined}
      />
      <Text variant="labelMedium" tone={picked ? 'primary' : 'neutral'}>
        Compare
      </Text>
    </Touchable>
  );
}

function ProjectSummary({ project, compact }: CardProps): ReactElement {
  const { name, locality, developer, distance_km, matching, possession, score } = project;
  const place = [distance_km !== null && `${distance_km} km`, locality, developer]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={compact ? styles.beside : styles.below}>
      <Row>
        <Text variant="titleMedium" bold numberOfLines={compact ? 1 : 2} style={styles.fill}>
          {name}
        </Text>
        {compact && <ScorePill score={score} />}
      </Row>
      <Text tone="neutral" numberOfLines={1}>
        {place}
      </Text>
      <Text variant={compact ? 'titleMedium' : 'titleLarge'} bold style={!compact && styles.price}>
        {formatPrices(matching)}
      </Text>
      <Text tone="neutral" variant={compact ? 'bodySmall' : 'bodyMedium'}>
        {formatUnitTypes(matching.types)} · Possession {formatIstMonth(possession).replace(' ', '\u00a0')}
      </Text>
    </View>
  );
}

/** Each search makes new objects, but a card that stays on screen mostly says the same. */
function sameCard(before: CardProps, after: CardProps): boolean {
  return (
    before.compact === after.compact && replaceEqualDeep(before.project, after.project) === before.project
  );
}

export const ProjectCard = memo(function ProjectCard({ project, compact }: CardProps): ReactElement {
  const { variant, outline } = usePalette();
  const navigation = useAppNavigation();
  const height = useCoverHeight();
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        testID="project card"
        onPress={() => navigation.navigate('ProjectDetail', { id: project.id })}
        style={({ pressed }) => [
          compact ? styles.row : styles.column,
          pressed && { backgroundColor: variant },
        ]}
      >
        <Photo path={project.cover} style={compact ? styles.thumbnail : { height }} />
        <ProjectSummary project={project} compact={compact} />
        {!compact && (
          <Row spread style={styles.marks}>
            <VerifiedPill />
            <ScorePill score={project.score} />
          </Row>
        )}
      </Pressable>
      <Row style={[styles.footer, { borderColor: outline }]}>
        <EarningLine project={project} span={project.matching} />
        <CompareCheckbox project={project} />
        <SaveButton project={project} />
      </Row>
    </Card>
  );
}, sameCard);

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, flexGrow: 1 },
  column: { flexGrow: 1 },
  row: { flexDirection: 'row', padding: 12, gap: 12 },

  thumbnail: { width: 80, borderRadius: RADIUS.field },
  marks: { position: 'absolute', top: 12, left: 12, right: 12 },
  below: { paddingHorizontal: SPACE.md, paddingVertical: 12 },
  beside: { flex: 1 },
  fill: { flex: 1 },
  price: { marginTop: SPACE.sm },
  footer: {
    gap: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: 6,
  },
});
