import { smallPicture } from '@rel/domain/rules/projects';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../styles/theme';
import { RING_SIZE } from './Countdown';

/** A browser zoomed to 200 % is narrower. */
const TITLE_FITS_FROM = 280;
const FAR_TOWERS = 'M0 200V110h34V84h44v52h30V58h50v66h40V92h46V40h20V24h8v16h22v88h34V76h46v44h26v80z';
const NEAR_TOWERS = 'M0 200v-48h52v-32h42v44h38v-60l26-14 26 14v70h42v-38h58v22h28v-48h46v56h42v34z';

interface OfferCoverProps {
  title: string;
  photo: string | null;
  ringing: boolean;
  onSilence(): void;
}

/** The project's photo, over a skyline that stands in until it loads or when there is none. */
export function OfferCover({ title, photo, ringing, onSilence }: OfferCoverProps): ReactElement {
  const { header, onHeader, scrim } = usePalette();
  const { top } = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= TITLE_FITS_FROM;
  return (
    <View style={[styles.cover, { backgroundColor: header }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 400 200" preserveAspectRatio="xMidYMax slice">
          <Path d={FAR_TOWERS} fill={onHeader} opacity={0.12} />
          <Path d={NEAR_TOWERS} fill={onHeader} opacity={0.16} />
        </Svg>
        {photo ? <Photo path={smallPicture(photo)} style={styles.photo} /> : null}
      </View>
      <View style={{ height: top, backgroundColor: scrim }} />
      <Row style={styles.heading}>
        <Row style={[styles.badge, { backgroundColor: scrim }]}>
          {wide && (
            <Text
              role="heading"
              aria-level={1}
              variant="titleMedium"
              bold
              maxFontSizeMultiplier={1.3}
              style={[styles.title, { color: onHeader }]}
            >
              {title}
            </Text>
          )}
          <Pressable
            role="button"
            aria-label="Silence this offer"
            disabled={!ringing}
            onPress={onSilence}
            style={({ pressed }) => [styles.silence, pressed && styles.pressed]}
          >
            <Icon name={ringing ? 'volume-high' : 'volume-off'} size={22} color={onHeader} />
          </Pressable>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, paddingBottom: RADIUS.sheet },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  heading: { paddingVertical: 12, paddingLeft: SPACE.md, paddingRight: RING_SIZE + SPACE.xl },
  badge: { flexShrink: 1, gap: 0, borderRadius: TOUCH_TARGET / 2 },
  title: { flexShrink: 1, paddingLeft: SPACE.md },
  silence: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
