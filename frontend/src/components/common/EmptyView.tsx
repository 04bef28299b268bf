import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyViewProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyView({ icon, title, hint, action }: EmptyViewProps): ReactElement {
  const { variant } = usePalette();
  return (
    <View style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: variant }]}>
        <Icon name={icon} size={48} />
      </View>
      <Text variant="titleLarge" style={styles.centred}>
        {title}
      </Text>
      {hint ? (
        <Text tone="neutral" style={styles.centred}>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.md, paddingVertical: 48, paddingHorizontal: SPACE.lg },
  disc: { padding: SPACE.lg, borderRadius: 48 },
  centred: { textAlign: 'center' },
});
