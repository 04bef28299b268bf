import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { SPACE, TOUCH } from '../../../styles/theme';

type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A thumb-sized target that dims while pressed. */
export function Tap({ style, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.tap, style, pressed && styles.pressed]}
    />
  );
}

type IconTapProps = TapProps & { icon: IconName; label: string; color?: string };

export function IconTap({ icon, label, color, ...props }: IconTapProps): ReactElement {
  return (
    <Tap aria-label={label} {...props}>
      <Icon name={icon} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  tap: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  pressed: { opacity: 0.6 },
});
