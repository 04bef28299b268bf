import {
  describeDates,
  describeUnit,
  detailsTitle,
  NO_LONGER_VERIFIED,
  priceLines,
  summaryLines,
} from '@rel/domain/rules/buyerCard';
import { costDisclaimer, costSections } from '@rel/domain/rules/costSheet';
import { smallPicture } from '@rel/domain/rules/projects';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Callout } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { Photo } from '../../../components/common/Photo';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { showSnackbar } from '../../../stores/snackbar';
import { RADIUS, SPACE } from '../../../styles/theme';
import { openBrochure } from '../detail/openBrochure';
import { Sheet } from '../parts/Sheet';
import { TextAction } from '../parts/Touchable';
import { CostLines } from './CostLines';

const PHOTOS_SHOWN = 3;

function Details({ card }: { card: BuyerCard }): ReactElement {
  const { cost_sheet: sheet } = card;
  return (
    <>
      <CostLines lines={priceLines(card)} />
      <Text variant="bodySmall" tone="neutral">
        {describeDates(card)}
        {`\nRERA ${card.regulator_id}`}
      </Text>
      {sheet && (
        <>
          <Text variant="titleSmall" bold>
            Cost sheet for {describeUnit(sheet)}
          </Text>
          <CostLines lines={costSections(sheet).flat()} />
          <Text variant="bodySmall" tone="neutral">
            {costDisclaimer(sheet)}
          </Text>
        </>
      )}
    </>
  );
}

function CardFrame({ card, children }: { card: BuyerCard; children: ReactNode }): ReactElement {
  const { name, photos, brochure } = card;
  const openMap = (): void =>
    void Linking.openURL(card.map_link).catch(() => showSnackbar('No maps app opened'));
  return (
    <>
      <Row style={styles.photos}>
        {photos.slice(0, PHOTOS_SHOWN).map((path, index) => (
          <Photo key={index} path={smallPicture(path)} style={styles.photo} />
        ))}
      </Row>
      <View role="group" aria-label={name} style={styles.body}>
        {!card.verified && <Callout tone="warning" icon="alert-outline" text={NO_LONGER_VERIFIED} />}
        <View>
          <Text variant="titleMedium" bold>
            {name}
          </Text>
          <Text tone="neutral">
            {card.locality} · {card.developer}
          </Text>
        </View>
        {children}
        <Row wrap style={styles.links}>
          <TextAction icon="map-marker-outline" label="Map" onPress={openMap} />
          {brochure ? (
            <TextAction
              icon="file-document-outline"
              label="Brochure"
              onPress={() => openBrochure(brochure)}
            />
          ) : null}
        </Row>
      </View>
    </>
  );
}

/** All that the buyer will get. */
export function BuyerCardView({ card }: { card: BuyerCard }): ReactElement {
  return (
    <Card style={styles.card}>
      <CardFrame card={card}>
        <Details card={card} />
      </CardFrame>
    </Card>
  );
}

/** A card that was sent. It is short, because a chat opens at its end. */
export function BuyerCardBubble({ card, width }: { card: BuyerCard; width: number }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.bubble, { width: width - 4, backgroundColor: usePalette().card }]}>
      <CardFrame card={card}>
        <CostLines lines={summaryLines(card)} />
        <Button mode="outlined" compact label={detailsTitle(card)} onPress={() => setOpen(true)} />
      </CardFrame>
      {open && (
        <Sheet title={card.name} onClose={() => setOpen(false)}>
          <Details card={card} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  // The bubble's own colour shows around it as a frame.
  bubble: { margin: 2, borderRadius: RADIUS.chip - 2, overflow: 'hidden' },
  photos: { gap: 2 },
  photo: { flex: 1, height: 96 },
  body: { padding: 12, paddingBottom: 0, gap: SPACE.sm },
  links: { columnGap: SPACE.lg, marginTop: -SPACE.sm },
});
