import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef } from 'react';
import { blockTaps } from '../stores/tapShield';

/**
 * For a list whose rows have actions. When a row leaves or moves, taps are blocked for a moment, so that
 * one aimed at it cannot land on what took its place. Rows added at the end move nothing, and a change
 * of `query`, such as a search, is a new list.
 */
export function useRowShiftGuard(ids: readonly string[], query?: string): void {
  // Onboarding is outside the navigator, where `useIsFocused` would throw.
  const navigation = useContext(NavigationContext);
  const last = useRef({ ids, query });
  useLayoutEffect(() => {
    const shifted = last.current.query === query && last.current.ids.some((id, at) => id !== ids[at]);
    last.current = { ids, query };
    if (shifted && (navigation?.isFocused() ?? true)) blockTaps();
  });
}
