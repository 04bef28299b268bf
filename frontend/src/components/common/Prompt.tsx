import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Action } from './Action';
import { Line } from './Line';
import { Words } from './Words';

const WIDEST = 480;

interface PromptProps {
  title: string;
  children: ReactNode;
  onClose(): void;
  closeLabel?: string;
  confirm?: ComponentProps<typeof Action>;
}

/** A dialog, open while it is mounted. It stands near the top, clear of the keyboard, and a stray tap does not close it. */
export function Prompt({
  title,
  children,
  onClose,
  closeLabel = 'Cancel',
  confirm,
}: PromptProps): ReactElement {
  const { card } = usePalette();
  const { width } = useWindowDimensions();
  const frame = { backgroundColor: card, width: Math.min(WIDEST, width - 2 * SPACE.md) };
  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onClose}
        style={styles.screen}
        contentContainerStyle={[styles.frame, frame]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <Words variant="titleLarge" role="heading" aria-level={2}>
            {title}
          </Words>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
          >
            {children}
          </ScrollView>
          <Line wrap style={styles.actions}>
            <Action mode="text" label={closeLabel} onPress={onClose} />
            {confirm && <Action {...confirm} />}
          </Line>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'flex-start', alignItems: 'center', paddingTop: 56, paddingBottom: SPACE.md },
  frame: { borderRadius: RADIUS.sheet, flexShrink: 1 },
  dialog: { padding: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md, flexShrink: 1 },
  content: { gap: SPACE.md },
  actions: { justifyContent: 'flex-end' },
});
