import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Line } from './Line';
import { Words } from './Words';

interface PanelProps {
  children: ReactNode;
  title?: string;
  icon?: IconName;
  /** Makes the whole card a button, so put no other button in it. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The white card, with an optional icon heading. */
export function Panel({ children, title, icon, onPress, style }: PanelProps): ReactElement {
  const palette = usePalette();
  const look = [styles.panel, { backgroundColor: palette.card, borderColor: palette.outline }, style];
  const content = (
    <>
      {title ? (
        <Line>
          {icon && <Icon name={icon} size={20} color={palette.primaryText} />}
          <Words variant="titleMedium" role="heading" aria-level={2} bold style={styles.title}>
            {title}
          </Words>
        </Line>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [look, pressed && { backgroundColor: palette.variant }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.md, gap: SPACE.sm, overflow: 'hidden' },
  title: { flex: 1 },
});
