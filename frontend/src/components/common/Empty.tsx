import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';
import { Action } from './Action';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

export interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function Empty({ icon, title, hint, action }: EmptyProps): ReactElement {
  const { variant } = usePalette();
  return (
    <View style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: variant }]}>
        <Icon name={icon} size={48} />
      </View>
      <Words variant="titleLarge" style={styles.centred}>
        {title}
      </Words>
      {hint ? (
        <Words tone="neutral" style={styles.centred}>
          {hint}
        </Words>
      ) : null}
      {action && <Action {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.md, paddingVertical: 48, paddingHorizontal: SPACE.lg },
  disc: { padding: SPACE.lg, borderRadius: 48 },
  centred: { textAlign: 'center' },
});
