import { describeDates, describeUnit, NO_LONGER_VERIFIED, unitPrice } from '@rel/domain/rules/buyerCard';
import { costDisclaimer, costSections } from '@rel/domain/rules/costSheet';
import { smallPicture } from '@rel/domain/rules/projects';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Callout } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { Photo } from '../../../components/common/Photo';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { showSnackbar } from '../../../stores/snackbar';
import { RADIUS, SPACE } from '../../../styles/theme';
import { openBrochure } from '../detail/openBrochure';
import { TextAction } from '../parts/Touchable';
import { CostLines } from './CostLines';

const PHOTOS_SHOWN = 3;

/** A project as the buyer sees it: before it is sent, and afterwards in the chat. */
export function BuyerCardView({ card, width }: { card: BuyerCard; width?: number }): ReactElement {
  const { name, photos, brochure, cost_sheet: sheet } = card;
  const openMap = (): void =>
    void Linking.openURL(card.map_link).catch(() => showSnackbar('No maps app opened'));
  return (
    <Card style={[styles.card, { width }]}>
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
        <CostLines
          lines={card.configurations.map((unit) => ({ label: describeUnit(unit), value: unitPrice(unit) }))}
        />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderRadius: RADIUS.chip },
  photos: { gap: 2 },
  photo: { flex: 1, height: 96 },
  body: { padding: 12, paddingBottom: 0, gap: SPACE.sm },
  links: { columnGap: SPACE.lg, marginTop: -SPACE.sm },
});
