import { formatIstMonth } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Photo } from '../../../components/common/Photo';
import { Pill, ScorePill, VerifiedPill } from '../../../components/common/Pill';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
import { SPACE } from '../../../styles/theme';
import { formatPrices, spanOf, formatUnitTypes } from '../format';
import { EarningLine } from '../parts/EarningLine';
import { Gallery, PictureView, picturesOf } from './Gallery';

export function ProjectHeader({ project }: { project: CachedProject }): ReactElement {
  const { outline } = usePalette();
  const navigation = useAppNavigation();
  const [pictures, span] = [picturesOf(project), spanOf(project)];
  return (
    <Card style={styles.card}>
      {pictures.length ? (
        <Gallery
          pictures={pictures}
          style={styles.gallery}
          renderPicture={(picture, size) => (
            <Pressable
              role="button"
              aria-label={`Open ${picture.caption}`}
              onPress={() =>
                navigation.navigate('ProjectPictures', {
                  id: project.id,
                  at: String(pictures.indexOf(picture)),
                })
              }
            >
              <PictureView picture={picture} whole={false} size={size} />
            </Pressable>
          )}
        />
      ) : (
        <Photo path={null} style={styles.noPictures} />
      )}
      <View style={styles.texts}>
        <Row spread style={styles.marks}>
          {project.verified ? (
            <VerifiedPill />
          ) : (
            <Pill tone="error" icon="alert-outline" label="Not verified" />
          )}
          <ScorePill score={project.score} />
        </Row>
        <Text variant="headlineSmall" role="heading" aria-level={2} bold>
          {project.name}
        </Text>
        <Text tone="neutral">
          {project.locality} · {project.developer}
        </Text>
        <Text variant="titleLarge" bold style={styles.price}>
          {formatPrices(span)}
        </Text>
        <Text tone="neutral">{formatUnitTypes(span.types)}</Text>
      </View>
      <Row wrap style={[styles.figures, { borderColor: outline }]}>
        <EarningLine project={project} span={span} />
        <View>
          <Text variant="bodySmall" tone="neutral">
            Possession
          </Text>
          <Text variant="titleMedium" bold>
            {formatIstMonth(project.possession)}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  gallery: { width: '100%', aspectRatio: 1.6, maxHeight: 320 },
  noPictures: { height: 120 },
  texts: { padding: SPACE.md, paddingBottom: 12 },
  marks: { marginBottom: SPACE.sm },
  price: { marginTop: SPACE.sm },
  figures: { borderTopWidth: StyleSheet.hairlineWidth, paddingHorizontal: SPACE.md, paddingVertical: 12 },
});
