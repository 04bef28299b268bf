import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Words } from '../../components/common/Words';
import { useGoTo } from '../../hooks/useGoTo';
import { useNotices } from '../../hooks/useNotices';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE, TOUCH } from '../../styles/theme';

const MAX_COUNTED = 9;

export function InboxBell(): ReactElement {
  const { onHeader, warning, onWarning } = usePalette();
  const navigation = useGoTo();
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
          <Words variant="labelSmall" bold maxFontSizeMultiplier={1.3} style={{ color: onWarning }}>
            {unread > MAX_COUNTED ? `${MAX_COUNTED}+` : unread}
          </Words>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bell: { width: TOUCH + SPACE.sm, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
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
