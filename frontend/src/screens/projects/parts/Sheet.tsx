import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoider } from '../../../components/common/Page';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../styles/theme';
import { SheetFrame } from './SheetFrame';
import { IconTouchable } from './Touchable';

const WIDEST = 560;

interface SheetProps {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

/** A bottom sheet, open while it is mounted. It is no native modal, so an offer can cover it. */
export function Sheet({ title, children, footer, onClose }: SheetProps): ReactElement | null {
  const { card, scrim, outline, fieldOutline } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  // An accepted offer opens its lead, which the sheet must not go on covering.
  if (!useIsFocused()) return null;
  const handle = (
    <View style={[styles.handle, { borderColor: outline }]}>
      <View style={[styles.grip, { backgroundColor: fieldOutline }]} />
      <Row spread>
        <Text variant="titleLarge" role="heading" aria-level={2} selectable={false} style={styles.title}>
          {title}
        </Text>
        <IconTouchable icon="close" label="Close" onPress={onClose} />
      </Row>
    </View>
  );
  return (
    <Portal>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}>
        <KeyboardAvoider>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={{ flexGrow: 1, height: top + TOUCH_TARGET }}
          />
          <SheetFrame
            title={title}
            handle={handle}
            onClose={onClose}
            style={[styles.sheet, { backgroundColor: card, paddingBottom: bottom }]}
          >
            <ScrollView
              tabIndex={0}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
            {footer ? <Row style={[styles.footer, { borderColor: outline }]}>{footer}</Row> : null}
          </SheetFrame>
        </KeyboardAvoider>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { paddingTop: SPACE.sm, paddingLeft: SPACE.md, paddingRight: SPACE.xs, borderBottomWidth: 1 },
  grip: { width: 32, height: 4, borderRadius: 2, alignSelf: 'center', marginRight: 12 },
  title: { flex: 1 },
  content: { padding: SPACE.md, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: 12, borderTopWidth: 1 },
});
