import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { SPACE, TOUCH_TARGET } from '../../../styles/theme';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A thumb-sized target that dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.tap, style, pressed && styles.pressed]}
    />
  );
}

type IconTouchableProps = TouchableProps & { icon: IconName; label: string; color?: string };

export function IconTouchable({ icon, label, color, ...props }: IconTouchableProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** A small icon and a word or two, for an action inside a card. */
export function TextAction({ icon, label, ...props }: Omit<IconTouchableProps, 'color'>): ReactElement {
  const { primaryText } = usePalette();
  return (
    <Touchable {...props}>
      <Icon name={icon} size={18} color={primaryText} />
      <Text variant="labelLarge" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tap: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  pressed: { opacity: 0.6 },
});
