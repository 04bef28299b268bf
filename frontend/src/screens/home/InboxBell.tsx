import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNotices } from '../../hooks/useNotices';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../styles/theme';

const MAX_COUNTED = 9;

export function InboxBell(): ReactElement {
  const { onHeader, warning, onWarning } = usePalette();
  const navigation = useAppNavigation();
  const unread = useNotices().first?.unread ?? 0;
  return (
    <Pressable
      role="button"
      aria-label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
      onPress={() => navigation.navigate('Inbox')}
      style={({ pressed }) => [styles.bell, pressed && styles.pressed]}
    >
      <Icon name={unread ? 'bell' : 'bell-outline'} color={onHeader} />
      {unread > 0 && (
        <View style={[styles.badge, { backgroundColor: warning }]}>
          <Text variant="labelSmall" bold maxFontSizeMultiplier={1.3} style={{ color: onWarning }}>
            {unread > MAX_COUNTED ? `${MAX_COUNTED}+` : unread}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bell: {
    width: TOUCH_TARGET + SPACE.sm,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  badge: {
    position: 'absolute',
    top: 6,
    left: 29,
    minWidth: SPACE.md,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
});
