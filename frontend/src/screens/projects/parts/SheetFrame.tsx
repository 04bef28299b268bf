import { type ReactElement, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DRAG_STARTS_AT, dragCloses, type SheetFrameProps, SLIDE } from './sheetDrag';

const TIMING = { duration: SLIDE.ms };

/** Slides in, follows a drag on its handle, and closes on Android's Back. */
export function SheetFrame({ title, handle, children, style, onClose }: SheetFrameProps): ReactElement {
  const offsetY = useSharedValue(SLIDE.from);
  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  const drag = Gesture.Pan()
    .withTestId('sheet drag')
    .activeOffsetY(DRAG_STARTS_AT)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (dragCloses(translationY, velocityY)) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, TIMING));
    });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <Animated.View
      role="dialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[style, moved]}
    >
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{handle}</View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
