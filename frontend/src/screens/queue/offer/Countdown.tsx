import { millis, SECOND } from '@rel/domain/rules/ist';
import { offerAnnouncement } from '@rel/domain/rules/offerText';
import type { Offer } from '@rel/domain/schemas/offer';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { type Deadline, msLeft, secondsLeft } from '../../../services/offers/deadline';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { Announcement } from './Announcement';

export const RING_SIZE = 96;
const CENTRE = RING_SIZE / 2;
const STROKE = 7;
const RING_RADIUS = CENTRE - STROKE - 2;
const ROUND = 2 * Math.PI * RING_RADIUS;
/** Each step moves the arc by half a point, which looks continuous. */
const SWEEP_STEP_MS = 125;
const ORANGE_FROM = 30;
const RED_FROM = 10;

/** The only part of the sheet that holds the time, so a tick redraws nothing else. */
export function Countdown({ offer, deadline }: { offer: Offer; deadline: Deadline }): ReactElement {
  const palette = usePalette();
  const hideEarning = useEarningsHidden();
  const step = useReducedMotion() ? SECOND : SWEEP_STEP_MS;
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const left = msLeft(deadline);
  useEffect(() => {
    const timer = setTimeout(tick, left % step || step);
    return () => clearTimeout(timer);
  });

  const seconds = Math.ceil(left / SECOND);
  const [openedWith] = useState(() => secondsLeft(deadline));
  const passed = [RED_FROM, ORANGE_FROM].find((mark) => seconds <= mark && mark < openedWith);
  const tone = seconds <= RED_FROM ? 'error' : seconds <= ORANGE_FROM ? 'warning' : 'primary';
  const share = Math.min(1, left / (millis(offer.expires_at) - millis(offer.sent_at)));
  const circle = { cx: CENTRE, cy: CENTRE, r: RING_RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <>
      <View
        accessible
        role="timer"
        aria-label={`${countOf(seconds, 'second')} left`}
        style={[styles.disc, { backgroundColor: palette.card }]}
      >
        <View aria-hidden style={styles.arcs}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...circle} stroke={palette[`${tone}Tint`]} />
            <Circle
              {...circle}
              stroke={palette[tone]}
              strokeLinecap="round"
              strokeDasharray={[ROUND, ROUND]}
              strokeDashoffset={ROUND * (1 - share)}
            />
          </Svg>
        </View>
        <Text
          bold
          allowFontScaling={false}
          style={[styles.seconds, tone === 'error' && { color: palette.error }]}
        >
          {seconds}
        </Text>
      </View>
      <Announcement
        text={passed ? `${passed} seconds left` : offerAnnouncement(offer, openedWith, hideEarning)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: CENTRE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  seconds: { fontSize: 32, lineHeight: 40, letterSpacing: 0, fontVariant: ['tabular-nums'] },
});
