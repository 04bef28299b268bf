import { formatSlot, formatIstTime } from '@rel/domain/rules/ist';
import { rupeesShort } from '@rel/domain/rules/money';
import { lateRiskLabel, trafficLabel } from '@rel/domain/rules/offerText';
import type { Offer } from '@rel/domain/schemas/offer';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ScorePill, VerifiedPill } from '../../../components/common/Pill';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, SPACE } from '../../../styles/theme';
import { OfferEarning } from './OfferEarning';

const TALL_FROM = 700;

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="titleLarge" bold>
        {value}
      </Text>
      <Text tone="neutral">{label}</Text>
    </View>
  );
}

function Slot({ offer, tall }: { offer: Offer; tall: boolean }): ReactElement {
  const { primaryText, warningText, warningTint } = usePalette();
  const { late_risk, other_visits } = offer;
  const drive = trafficLabel(offer.traffic_minutes);
  return (
    <Row style={[styles.slot, late_risk && [styles.tight, { backgroundColor: warningTint }]]}>
      <Icon
        name={late_risk ? 'clock-alert-outline' : 'calendar-clock-outline'}
        color={late_risk ? warningText : primaryText}
      />
      <View style={styles.slotTexts}>
        <Text variant={tall ? 'titleLarge' : 'titleMedium'} bold>
          {formatSlot(offer, offer.server_time)}
        </Text>
        {drive && <Text>{drive}</Text>}
        {late_risk && (
          <Text tone="warning" bold>
            {lateRiskLabel(late_risk)}
          </Text>
        )}
        {other_visits.map((visit, index) => (
          <Text key={index} tone="neutral">
            Also {formatIstTime(visit.visit_slot_start)} – {formatIstTime(visit.visit_slot_end)} at{' '}
            {visit.project_name}
          </Text>
        ))}
        {tall && !other_visits.length && <Text tone="neutral">Your only visit that day</Text>}
      </View>
    </Row>
  );
}

/** In the order that an agent decides by: how much, where, how far and for whom, when. */
export const OfferFacts = memo(function OfferFacts({ offer }: { offer: Offer }): ReactElement {
  const { outline } = usePalette();
  const tall = useWindowDimensions().height >= TALL_FROM;
  const { project, budget_max, config_wanted } = offer;
  return (
    <View style={[styles.facts, tall && styles.tall]}>
      <OfferEarning offer={offer} tall={tall} />
      <View style={styles.project}>
        <Text variant={tall ? 'headlineSmall' : 'titleMedium'} bold>
          {project.name}
        </Text>
        <Row wrap>
          <Text variant={tall ? 'bodyLarge' : 'bodyMedium'} tone="neutral" style={styles.locality}>
            {project.locality}
          </Text>
          <ScorePill score={project.score} />
          {project.verified && <VerifiedPill />}
        </Row>
      </View>
      <Row wrap style={[styles.figures, tall && styles.tallFigures, { borderColor: outline }]}>
        <Figure
          value={`${offer.drive_minutes} min`}
          label={offer.drive_approx ? 'Drive, approx.' : 'Drive'}
        />
        {config_wanted !== null && <Figure value={config_wanted} label="Buyer wants" />}
        {budget_max !== null && <Figure value={rupeesShort(budget_max)} label="Budget" />}
      </Row>
      <Slot offer={offer} tall={tall} />
    </View>
  );
});

const styles = StyleSheet.create({
  facts: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.sm },
  tall: { paddingTop: SPACE.sm, paddingBottom: SPACE.md, gap: SPACE.md },
  project: { gap: SPACE.xs },
  locality: { flexShrink: 1 },
  figures: { borderTopWidth: 1, borderBottomWidth: 1, paddingVertical: 6 },
  tallFigures: { paddingVertical: 12 },
  figure: { flexGrow: 1 },
  slot: { alignItems: 'flex-start', gap: 12 },
  tight: { padding: SPACE.sm, borderRadius: RADIUS.card },
  slotTexts: { flex: 1 },
});
