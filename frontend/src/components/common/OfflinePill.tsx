import { countOf } from '@rel/domain/rules/text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { OFFLINE_MESSAGE, useConnection } from '../../stores/connection';
import { RADIUS, SPACE } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

// Centred on the header's lower edge, where it covers neither the title nor a field.
const BELOW_TITLE = 46;

/** Lays the pill over its children: red when offline, orange while notes wait. */
export function OfflinePill({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { online, waitingNotes } = useConnection();
  const text = [!online && OFFLINE_MESSAGE, waitingNotes > 0 && `${countOf(waitingNotes, 'note')} waiting`]
    .filter(Boolean)
    .join(' · ');
  const [backgroundColor, color] = online
    ? [palette.warning, palette.onWarning]
    : [palette.error, palette.onError];
  return (
    <View style={styles.fill}>
      {children}
      {text ? (
        <Row
          role="status"
          aria-live="polite"
          style={[styles.pill, { backgroundColor, top: top + BELOW_TITLE }]}
        >
          <Icon name={online ? 'cloud-upload-outline' : 'wifi-off'} size={14} color={color} />
          <Text variant="labelMedium" bold style={{ color }}>
            {text}
          </Text>
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    borderRadius: RADIUS.chip,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
  },
});
