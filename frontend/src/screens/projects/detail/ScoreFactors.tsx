import { formatIstDate } from '@rel/domain/rules/ist';
import { SCORE_FACTORS } from '@rel/domain/rules/projects';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../../../components/common/Line';
import { Panel } from '../../../components/common/Panel';
import { scoreTone } from '../../../components/common/Pill';
import { Words } from '../../../components/common/Words';
import { usePalette } from '../../../hooks/usePalette';
import type { KnownProject } from '../../../hooks/useProject';
import { SPACE } from '../../../styles/theme';

function Factor({ label, weight, mark }: { label: string; weight: number; mark: number }): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${mark} of 100, ${weight}% of the score`}
      style={styles.factor}
    >
      <Line spread>
        <Words style={styles.label}>
          {label}
          <Words variant="bodySmall" tone="neutral">{` · ${weight}%`}</Words>
        </Words>
        <Words variant="titleSmall">{mark}</Words>
      </Line>
      <View style={[styles.bar, { backgroundColor: palette.outline }]}>
        <View style={[styles.bar, { width: `${mark}%`, backgroundColor: palette[scoreTone(mark)] }]} />
      </View>
    </View>
  );
}

export function ScoreFactors({ project }: { project: KnownProject }): ReactElement {
  const { score, score_factors: factors, rated_at } = project;
  return (
    <Panel title="Platform score" icon="star-outline">
      <Line spread wrap style={styles.total}>
        <Words variant="displaySmall" bold tone={scoreTone(score)}>
          {score}
          <Words tone="neutral" style={styles.outOf}>
            {' of 100'}
          </Words>
        </Words>
        {rated_at ? <Words tone="neutral">Rated {formatIstDate(rated_at)}</Words> : null}
      </Line>
      {factors &&
        SCORE_FACTORS.map(({ key, ...factor }) => <Factor key={key} {...factor} mark={factors[key]} />)}
      {factors !== undefined && (
        <Words variant="bodySmall" tone="neutral">
          {factors
            ? 'Our staff rate each factor. The score is their mean, weighted as shown.'
            : 'Our staff gave this project one overall score, without the five factors.'}
        </Words>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
  outOf: { fontWeight: 'normal' },
  factor: { gap: SPACE.xs, marginBottom: SPACE.xs },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: 3 },
});
