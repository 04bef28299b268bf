import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useConnection } from '../../stores/connection';
import { READING_WIDTH, SPACE } from '../../styles/theme';

interface PageProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function usePullToRefresh(onRefresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  // Offline, a refresh waits for the network, which may be hours away.
  const online = useConnection((connection) => connection.online);
  return {
    refreshing: refreshing && online,
    onRefresh(): void {
      setRefreshing(true);
      void onRefresh?.().finally(() => setRefreshing(false));
    },
  };
}

/** A `KeyboardAvoidingView` that measures its own offset from the top of the window. */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={styles.fill}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView style={styles.fill} behavior="padding" keyboardVerticalOffset={top}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling column of cards or fields. */
export function Page({ children, onRefresh }: PageProps): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <KeyboardAvoider>
      <ScrollView
        contentContainerStyle={styles.column}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...pull} />}
      >
        {children}
      </ScrollView>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    padding: SPACE.md,
    paddingBottom: SPACE.xl,
    gap: SPACE.md,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
  },
});
