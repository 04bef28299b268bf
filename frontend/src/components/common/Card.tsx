import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  title?: string;
  icon?: IconName;
  /** Makes the whole card a button, so put no other button in it. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The white card, with an optional icon heading. */
export function Card({ children, title, icon, onPress, style }: CardProps): ReactElement {
  const palette = usePalette();
  const appearance = [styles.panel, { backgroundColor: palette.card, borderColor: palette.outline }, style];
  const content = (
    <>
      {title ? (
        <Row>
          {icon && <Icon name={icon} size={20} color={palette.primaryText} />}
          <Text variant="titleMedium" role="heading" aria-level={2} bold style={styles.title}>
            {title}
          </Text>
        </Row>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={appearance}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [appearance, pressed && { backgroundColor: palette.variant }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.md, gap: SPACE.sm, overflow: 'hidden' },
  title: { flex: 1 },
});
