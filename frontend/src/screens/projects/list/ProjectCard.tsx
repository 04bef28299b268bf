import { formatIstMonth } from '@rel/domain/rules/ist';
import type { ListedProject } from '@rel/domain/schemas/project';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Line } from '../../../components/common/Line';
import { Panel } from '../../../components/common/Panel';
import { Photo } from '../../../components/common/Photo';
import { ScorePill, VerifiedPill } from '../../../components/common/Pill';
import { Words } from '../../../components/common/Words';
import { useGoTo } from '../../../hooks/useGoTo';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, SPACE } from '../../../styles/theme';
import { EarningLine } from '../parts/EarningLine';
import { SaveHeart } from '../parts/SaveHeart';
import { Tap } from '../parts/Tap';
import { toggleShortlisted, useIsShortlisted } from '../shortlist';
import { pricesInWords, typesInWords } from '../wording';

/** Lower on a short phone, so that a whole card fits on its screen. */
export function useCoverHeight(): number {
  return useWindowDimensions().height < 640 ? 112 : 168;
}

interface CardProps {
  project: ListedProject;
  /** With the photo at its side, to stand over the map. */
  compact?: boolean;
}

function CompareTick({ project }: CardProps): ReactElement {
  const { primaryText } = usePalette();
  const picked = useIsShortlisted(project.id);
  return (
    <Tap
      role="checkbox"
      aria-checked={picked}
      aria-label={`Compare ${project.name}`}
      onPress={() => toggleShortlisted(project)}
    >
      <Icon
        name={picked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={20}
        color={picked ? primaryText : undefined}
      />
      <Words variant="labelMedium" tone={picked ? 'primary' : 'neutral'}>
        Compare
      </Words>
    </Tap>
  );
}

function Particulars({ project, compact }: CardProps): ReactElement {
  const { name, locality, developer, distance_km, matching, possession, score } = project;
  const place = [distance_km !== null && `${distance_km} km`, locality, developer]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={compact ? styles.beside : styles.below}>
      <Line>
        <Words variant="titleMedium" bold numberOfLines={compact ? 1 : 2} style={styles.fill}>
          {name}
        </Words>
        {compact && <ScorePill score={score} />}
      </Line>
      <Words tone="neutral" numberOfLines={1}>
        {place}
      </Words>
      <Words variant={compact ? 'titleMedium' : 'titleLarge'} bold style={!compact && styles.price}>
        {pricesInWords(matching)}
      </Words>
      <Words tone="neutral" variant={compact ? 'bodySmall' : 'bodyMedium'}>
        {typesInWords(matching.types)} · Possession {formatIstMonth(possession).replace(' ', '\u00a0')}
      </Words>
    </View>
  );
}

export const ProjectCard = memo(function ProjectCard({ project, compact }: CardProps): ReactElement {
  const { variant, outline } = usePalette();
  const goTo = useGoTo();
  const height = useCoverHeight();
  return (
    <Panel style={styles.card}>
      <Pressable
        role="button"
        testID="project card"
        onPress={() => goTo.navigate('ProjectDetail', { id: project.id })}
        style={({ pressed }) => [
          compact ? styles.row : styles.column,
          pressed && { backgroundColor: variant },
        ]}
      >
        <Photo path={project.cover} style={compact ? styles.thumbnail : { height }} />
        <Particulars project={project} compact={compact} />
        {!compact && (
          <Line spread style={styles.marks}>
            <VerifiedPill />
            <ScorePill score={project.score} />
          </Line>
        )}
      </Pressable>
      <Line style={[styles.footer, { borderColor: outline }]}>
        <EarningLine project={project} span={project.matching} />
        <CompareTick project={project} />
        <SaveHeart project={project} />
      </Line>
    </Panel>
  );
});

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
