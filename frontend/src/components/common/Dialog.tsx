import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Button } from './Button';
import { KeyboardAvoider } from './Page';
import { Row } from './Row';
import { Text } from './Text';

interface DialogProps {
  title: string;
  children: ReactNode;
  onClose(): void;
  closeLabel?: string;
  confirm?: ComponentProps<typeof Button>;
}

/**
 * A dialog, open while it is mounted; a stray tap does not close it. While another screen covers its
 * own, as after accepting an offer, it is hidden but stays mounted, so typed text is kept.
 */
export function Dialog({
  title,
  children,
  onClose,
  closeLabel = 'Cancel',
  confirm,
}: DialogProps): ReactElement {
  const { card, scrim } = usePalette();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true));
    return () => back.remove();
  }, [focused, onClose]);
  return (
    <Portal>
      <SafeAreaView
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim, display: focused ? 'flex' : 'none' }]}
      >
        <KeyboardAvoider>
          <View style={styles.screen}>
            <View
              role="dialog"
              aria-modal
              // A phone's View ignores aria-modal.
              accessibilityViewIsModal
              aria-label={title}
              style={[styles.dialog, { backgroundColor: card }]}
            >
              <Text variant="titleLarge" role="heading" aria-level={2}>
                {title}
              </Text>
              <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
              <Row wrap style={styles.actions}>
                <Button mode="text" label={closeLabel} onPress={onClose} />
                {confirm && <Button {...confirm} />}
              </Row>
            </View>
          </View>
        </KeyboardAvoider>
      </SafeAreaView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.md },
  dialog: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    padding: SPACE.lg,
    paddingBottom: SPACE.md,
    gap: SPACE.md,
  },
  content: { gap: SPACE.md },
  actions: { justifyContent: 'flex-end' },
});
