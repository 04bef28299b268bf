import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useReducer } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers the whole app and leaves it mounted. Android's back button and Escape do nothing here. */
export function FullScreenOverlay({ label, children }: { label: string; children: ReactNode }): ReactElement {
  // The web's Modal mounts invisible and reveals itself in a later render, a frame late.
  // Rendering again at once brings that render ahead of the first frame.
  const [, renderAgain] = useReducer(() => true, false);
  useLayoutEffect(renderAgain, [renderAgain]);
  useEffect(() => {
    // A browser's keyboard goes when the dialog takes the focus, and comes back with it.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  // Takes the initial focus, so that a keystroke meant for a field does not press a button.
  const content = (
    <View tabIndex={-1} style={styles.content}>
      {children}
    </View>
  );
  // iOS presents no modal while another is up, such as the share sheet.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => undefined}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, outlineWidth: 0 } });
