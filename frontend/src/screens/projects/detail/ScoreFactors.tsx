import { formatIstDate } from '@rel/domain/rules/ist';
import { SCORE_FACTORS } from '@rel/domain/rules/projects';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { scoreTone } from '../../../components/common/Pill';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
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
      <Row spread>
        <Text style={styles.label}>
          {label}
          <Text variant="bodySmall" tone="neutral">{` · ${weight}%`}</Text>
        </Text>
        <Text variant="titleSmall">{mark}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: palette.outline }]}>
        <View style={[styles.bar, { width: `${mark}%`, backgroundColor: palette[scoreTone(mark)] }]} />
      </View>
    </View>
  );
}

export function ScoreFactors({ project }: { project: CachedProject }): ReactElement {
  const { score, score_factors: factors, rated_at } = project;
  return (
    <Card title="Platform score" icon="star-outline">
      <Row spread wrap style={styles.total}>
        <Text variant="displaySmall" bold tone={scoreTone(score)}>
          {score}
          <Text tone="neutral" style={styles.outOf}>
            {' of 100'}
          </Text>
        </Text>
        {rated_at ? <Text tone="neutral">Rated {formatIstDate(rated_at)}</Text> : null}
      </Row>
      {factors &&
        SCORE_FACTORS.map(({ key, ...factor }) => <Factor key={key} {...factor} mark={factors[key]} />)}
      {factors !== undefined && (
        <Text variant="bodySmall" tone="neutral">
          {factors
            ? 'Our staff rate each factor. The score is their mean, weighted as shown.'
            : 'Our staff gave this project one overall score, without the five factors.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
  outOf: { fontWeight: 'normal' },
  factor: { gap: SPACE.xs, marginBottom: SPACE.xs },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: 3 },
});
