import { formatSlot, formatIstTime } from '@rel/domain/rules/ist';
import { rupees, rupeesShort } from '@rel/domain/rules/money';
import { earningLabel, lateRiskLabel } from '@rel/domain/rules/offerText';
import type { Offer } from '@rel/domain/schemas/offer';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Line } from '../../components/common/Line';
import { ScorePill, VerifiedPill } from '../../components/common/Pill';
import { Words } from '../../components/common/Words';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { RING_SIZE } from './Countdown';

const ROOMY_FROM = 700;
const DIGIT_EMS = 0.6;

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Words variant="titleLarge" bold>
        {value}
      </Words>
      <Words tone="neutral">{label}</Words>
    </View>
  );
}

function Slot({ offer, roomy }: { offer: Offer; roomy: boolean }): ReactElement {
  const { primaryText, warningText, warningTint } = usePalette();
  const { late_risk, other_visits } = offer;
  return (
    <Line style={[styles.slot, late_risk && [styles.tight, { backgroundColor: warningTint }]]}>
      <Icon
        name={late_risk ? 'clock-alert-outline' : 'calendar-clock-outline'}
        color={late_risk ? warningText : primaryText}
      />
      <View style={styles.slotWords}>
        <Words variant={roomy ? 'titleLarge' : 'titleMedium'} bold>
          {formatSlot(offer, offer.server_time)}
        </Words>
        {late_risk && (
          <Words tone="warning" bold>
            {lateRiskLabel(late_risk)}
          </Words>
        )}
        {other_visits.map((visit, index) => (
          <Words key={index} tone="neutral">
            Also {formatIstTime(visit.visit_slot_start)} – {formatIstTime(visit.visit_slot_end)} at{' '}
            {visit.project_name}
          </Words>
        ))}
        {!other_visits.length && <Words tone="neutral">Your only visit that day</Words>}
      </View>
    </Line>
  );
}

/** In the order that an agent decides by: how much, where, how far and for whom, when. */
export const OfferFacts = memo(function OfferFacts({ offer }: { offer: Offer }): ReactElement {
  const { outline } = usePalette();
  const { width, height } = useWindowDimensions();
  const roomy = height >= ROOMY_FROM;
  const earning = rupees(offer.est_earning);
  // An amount cut short would be misread, and a browser does not shrink text to fit.
  const fontSize = Math.min(roomy ? 57 : 40, (width - 2 * SPACE.md) / (earning.length * DIGIT_EMS));
  const { project, budget_max, config_wanted } = offer;
  return (
    <View style={[styles.facts, roomy && styles.roomy]}>
      <View accessible>
        <Words variant="labelLarge" tone="neutral" style={styles.besideRing}>
          You could earn
        </Words>
        <Words
          tone="success"
          bold
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={[styles.earning, { fontSize, lineHeight: fontSize * 1.15 }]}
        >
          {earning}
        </Words>
        <Words variant={roomy ? 'bodyMedium' : 'bodySmall'} tone="neutral" style={styles.sum}>
          {earningLabel(offer)}
        </Words>
      </View>
      <View style={styles.project}>
        <Words variant={roomy ? 'headlineSmall' : 'titleMedium'} bold>
          {project.name}
        </Words>
        <Line wrap>
          <Words variant={roomy ? 'bodyLarge' : 'bodyMedium'} tone="neutral" style={styles.locality}>
            {project.locality}
          </Words>
          <ScorePill score={project.score} />
          {project.verified && <VerifiedPill />}
        </Line>
      </View>
      <Line wrap style={[styles.figures, roomy && styles.roomyFigures, { borderColor: outline }]}>
        <Figure
          value={`${offer.drive_minutes} min`}
          label={offer.drive_approx ? 'Drive, approx.' : 'Drive'}
        />
        {config_wanted !== null && <Figure value={config_wanted} label="Buyer wants" />}
        {budget_max !== null && <Figure value={rupeesShort(budget_max)} label="Budget" />}
      </Line>
      <Slot offer={offer} roomy={roomy} />
    </View>
  );
});

const styles = StyleSheet.create({
  facts: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.sm },
  roomy: { paddingTop: SPACE.sm, paddingBottom: SPACE.md, gap: SPACE.md },
  besideRing: { marginRight: RING_SIZE },
  earning: { letterSpacing: -1 },
  sum: { letterSpacing: 0 },
  project: { gap: SPACE.xs },
  locality: { flexShrink: 1 },
  figures: { borderTopWidth: 1, borderBottomWidth: 1, paddingVertical: 6 },
  roomyFigures: { paddingVertical: 12 },
  figure: { flexGrow: 1 },
  slot: { alignItems: 'flex-start', gap: 12 },
  tight: { padding: SPACE.sm, borderRadius: RADIUS.card },
  slotWords: { flex: 1 },
});
