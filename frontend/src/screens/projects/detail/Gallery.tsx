import { smallPicture } from '@rel/domain/rules/projects';
import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { Pill } from '../../../components/common/Pill';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
import { serverUrl } from '../../../services/origin';
import { useConnection } from '../../../stores/connection';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../styles/theme';
import { Touchable } from '../parts/Touchable';

export interface Picture {
  path: string;
  caption: string;
  /** The configuration, if it is a floor plan. */
  planOf?: string;
}

export function picturesOf({ photos, floor_plans = [] }: CachedProject): Picture[] {
  return [
    ...photos.map((path) => ({ path, caption: 'Photo' })),
    ...floor_plans.map(({ path, type }) => ({ path, caption: `${type} floor plan`, planOf: type })),
  ];
}

interface Size {
  width: number;
  height: number;
}

/** Shows the thumbnail, which the list may have cached, until the full picture has loaded. */
export function PictureView({
  picture,
  whole,
  size,
}: {
  picture: Picture;
  whole: boolean;
  size: Size;
}): ReactElement {
  const fit = whole || picture.planOf ? 'contain' : 'cover';
  return (
    <View style={size}>
      <Photo path={smallPicture(picture.path)} fit={fit} style={StyleSheet.absoluteFill} />
      <Image
        source={serverUrl(picture.path)}
        alt=""
        accessibilityLabel=""
        contentFit={fit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface GalleryProps {
  pictures: Picture[];
  first?: number;
  style: StyleProp<ViewStyle>;
  renderPicture(picture: Picture, size: Size): ReactNode;
}

/** Pictures to swipe through, with arrows for those who cannot swipe. Only a picture's neighbours load. */
export function Gallery({ pictures, first = 0, style, renderPicture }: GalleryProps): ReactElement {
  const { card, text, variant } = usePalette();
  // Pictures that failed offline are tried again with the network.
  const online = useConnection((connection) => connection.online);
  const strip = useRef<ScrollView>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [index, setIndex] = useState(first);

  const turnTo = (page: number, animated = true): void =>
    strip.current?.scrollTo({ x: page * size.width, animated });

  const arrow = (step: 1 | -1): ReactNode =>
    pictures[index + step] && (
      <Touchable
        aria-label={step > 0 ? 'Next picture' : 'Previous picture'}
        onPress={() => turnTo(index + step)}
        style={[styles.arrow, step > 0 ? { right: 0 } : { left: 0 }]}
      >
        <View style={[styles.disc, { backgroundColor: card }]}>
          <Icon name={step > 0 ? 'chevron-right' : 'chevron-left'} color={text} />
        </View>
      </Touchable>
    );

  return (
    <View
      style={[style, { backgroundColor: variant }]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width && setSize({ width: layout.width, height: layout.height })
      }
    >
      <ScrollView
        ref={strip}
        testID="gallery"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => turnTo(index, false)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          layoutMeasurement.width && setIndex(Math.round(contentOffset.x / layoutMeasurement.width))
        }
      >
        {pictures.map((picture, page) => (
          <View key={`${page} ${online}`} style={size}>
            {size.width > 0 && Math.abs(page - index) <= 1 && renderPicture(picture, size)}
          </View>
        ))}
      </ScrollView>
      {arrow(-1)}
      {arrow(1)}
      <View aria-live="polite" style={styles.caption}>
        <Pill
          tone="neutral"
          label={`${pictures[index]?.caption ?? ''} · ${index + 1} of ${pictures.length}`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET / 2 },
  disc: { padding: SPACE.xs, borderRadius: RADIUS.chip, opacity: 0.9 },
  caption: { position: 'absolute', right: 12, bottom: 12, pointerEvents: 'none' },
});
