import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SheetFrameProps {
  title: string;
  /** The part that drags the sheet. */
  handle: ReactNode;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  onClose(): void;
}

export const SLIDE = { from: 320, ms: 200 };
/** A shorter move is a tap. */
export const DRAG_STARTS_AT = 8;

/** `distance` is in points downwards, and `speed` in points a second. */
export function dragCloses(distance: number, speed: number): boolean {
  'worklet';
  return distance > 120 || (distance > 0 && speed > 800);
}
