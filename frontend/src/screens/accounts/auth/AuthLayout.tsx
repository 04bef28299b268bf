import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../../../components/common/Icon';
import { Page } from '../../../components/common/Page';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { READING_WIDTH, SPACE } from '../../../styles/theme';

/** The frame of the screens before Home. */
export function AuthLayout({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactElement {
  const { header, onHeader: color } = usePalette();
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <SafeAreaView edges={['top']} style={{ backgroundColor: header }}>
        <View style={styles.banner}>
          <Icon name="home-clock" size={40} color={color} />
          <Text variant="headlineSmall" role="heading" aria-level={1} bold style={{ color }}>
            {title}
          </Text>
          <Text style={{ color }}>{subtitle}</Text>
        </View>
      </SafeAreaView>
      <Page>{children}</Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: {
    padding: SPACE.md,
    paddingVertical: SPACE.lg,
    gap: SPACE.xs,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
  },
});
