import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { serverUrl } from '../../services/origin';
import { Icon } from './Icon';

interface PhotoProps {
  /** A path on the server. Without one, or until it loads, a building icon shows. */
  path: string | null | undefined;
  style: StyleProp<ViewStyle>;
  alt?: string;
  fit?: 'cover' | 'contain';
}

export function Photo({ path, style, alt = '', fit = 'cover' }: PhotoProps): ReactElement {
  const { variant, fieldOutline } = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: variant }, style]}>
      <Icon name="office-building-outline" size={32} color={fieldOutline} />
      {path ? (
        <Image
          source={serverUrl(path)}
          recyclingKey={path}
          alt={alt}
          accessibilityLabel={alt}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
