import { formatIstMonth } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Line } from '../../../components/common/Line';
import { Panel } from '../../../components/common/Panel';
import { Photo } from '../../../components/common/Photo';
import { Pill, ScorePill, VerifiedPill } from '../../../components/common/Pill';
import { Words } from '../../../components/common/Words';
import { useGoTo } from '../../../hooks/useGoTo';
import { usePalette } from '../../../hooks/usePalette';
import type { KnownProject } from '../../../hooks/useProject';
import { SPACE } from '../../../styles/theme';
import { EarningLine } from '../parts/EarningLine';
import { pricesInWords, spanOf, typesInWords } from '../wording';
import { Gallery, PictureFace, picturesOf } from './Gallery';

export function Identity({ project }: { project: KnownProject }): ReactElement {
  const { outline } = usePalette();
  const goTo = useGoTo();
  const [pictures, span] = [picturesOf(project), spanOf(project)];
  return (
    <Panel style={styles.card}>
      {pictures.length ? (
        <Gallery
          pictures={pictures}
          style={styles.gallery}
          renderPicture={(picture, size) => (
            <Pressable
              role="button"
              aria-label={`Open ${picture.caption}`}
              onPress={() =>
                goTo.navigate('ProjectPictures', { id: project.id, at: String(pictures.indexOf(picture)) })
              }
            >
              <PictureFace picture={picture} whole={false} size={size} />
            </Pressable>
          )}
        />
      ) : (
        <Photo path={null} style={styles.noPictures} />
      )}
      <View style={styles.words}>
        <Line spread style={styles.marks}>
          {project.verified ? (
            <VerifiedPill />
          ) : (
            <Pill tone="error" icon="alert-outline" label="Not verified" />
          )}
          <ScorePill score={project.score} />
        </Line>
        <Words variant="headlineSmall" role="heading" aria-level={2} bold>
          {project.name}
        </Words>
        <Words tone="neutral">
          {project.locality} · {project.developer}
        </Words>
        <Words variant="titleLarge" bold style={styles.price}>
          {pricesInWords(span)}
        </Words>
        <Words tone="neutral">{typesInWords(span.types)}</Words>
      </View>
      <Line wrap style={[styles.figures, { borderColor: outline }]}>
        <EarningLine project={project} span={span} />
        <View>
          <Words variant="bodySmall" tone="neutral">
            Possession
          </Words>
          <Words variant="titleMedium" bold>
            {formatIstMonth(project.possession)}
          </Words>
        </View>
      </Line>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  gallery: { width: '100%', aspectRatio: 1.6, maxHeight: 320 },
  noPictures: { height: 120 },
  words: { padding: SPACE.md, paddingBottom: 12 },
  marks: { marginBottom: SPACE.sm },
  price: { marginTop: SPACE.sm },
  figures: { borderTopWidth: StyleSheet.hairlineWidth, paddingHorizontal: SPACE.md, paddingVertical: 12 },
});
