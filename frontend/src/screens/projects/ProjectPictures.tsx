import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyView } from '../../components/common/EmptyView';
import { Pill } from '../../components/common/Pill';
import { QueryView } from '../../components/common/QueryView';
import { useProject } from '../../hooks/useProject';
import type { ScreenProps } from '../../navigation/params';
import { Gallery, type Picture, PictureView, picturesOf } from './detail/Gallery';

const ENLARGED = 2.5;

/** A tap enlarges the picture, which then pans; another tap fits it again. */
function ZoomablePicture({
  picture,
  width,
  height,
}: {
  picture: Picture;
  width: number;
  height: number;
}): ReactElement {
  const [enlarged, setEnlarged] = useState(false);
  const [across, down] = [useRef<ScrollView>(null), useRef<ScrollView>(null)];
  const scale = enlarged ? ENLARGED : 1;
  const size = { width: width * scale, height: Math.max(height, Math.min(width, height) * scale) };
  return (
    <>
      <ScrollView
        ref={down}
        nestedScrollEnabled
        scrollEnabled={enlarged}
        onContentSizeChange={() => down.current?.scrollTo({ y: (size.height - height) / 2, animated: false })}
      >
        <ScrollView
          ref={across}
          horizontal
          nestedScrollEnabled
          scrollEnabled={enlarged}
          onContentSizeChange={() =>
            across.current?.scrollTo({ x: (size.width - width) / 2, animated: false })
          }
        >
          <Pressable
            role="button"
            aria-label={`${enlarged ? 'Shrink' : 'Enlarge'} ${picture.caption}`}
            onPress={() => setEnlarged(!enlarged)}
          >
            <PictureView picture={picture} whole size={size} />
          </Pressable>
        </ScrollView>
      </ScrollView>
      <View style={styles.hint}>
        <Pill
          tone="neutral"
          icon={enlarged ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={enlarged ? 'Tap to fit' : 'Tap to enlarge'}
        />
      </View>
    </>
  );
}

export default function ProjectPictures({
  route: { params },
  navigation,
}: ScreenProps<'ProjectPictures'>): ReactElement {
  const query = useProject(params.id);
  const name = query.data?.name;
  useLayoutEffect(() => void (name && navigation.setOptions({ title: name })), [navigation, name]);
  return (
    <QueryView query={query}>
      {(project) => {
        const pictures = picturesOf(project);
        if (!pictures.length) return <EmptyView icon="image-off-outline" title="No pictures yet" />;
        return (
          <Gallery
            pictures={pictures}
            first={pictures[Number(params.at)] ? Number(params.at) : 0}
            style={styles.fill}
            renderPicture={(picture, size) => <ZoomablePicture picture={picture} {...size} />}
          />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { position: 'absolute', top: 12, alignSelf: 'center', pointerEvents: 'none' },
});
