import { buyerCardText } from '@rel/domain/rules/buyerCard';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import type { ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Callout } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { serverUrl } from '../../../services/origin';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { showSnackbar } from '../../../stores/snackbar';

import { Sheet } from '../parts/Sheet';
import { copy } from './copy';

/** Previews the exact text that the buyer will get. */
export function ShareSheet({ card, onClose }: { card: BuyerCard; onClose(): void }): ReactElement {
  const earningsHidden = useEarningsHidden();
  const message = buyerCardText(card, serverUrl);

  function send(): void {
    Share.share({ title: card.name, message }).then(onClose, ({ name }: Error) => {
      // A browser reports a share that was called off as an error.
      if (name !== 'AbortError') showSnackbar("Sharing isn't available here. Copy the text instead");
    });
  }

  return (
    <Sheet
      title="Share with a buyer"
      onClose={onClose}
      footer={
        <>
          <Button
            mode="outlined"
            icon="content-copy"
            label="Copy"
            onPress={() => void copy(message, 'Summary').then(onClose)}
          />
          <Button icon="share-variant" label="Send" onPress={send} style={styles.send} />
        </>
      }
    >
      {!earningsHidden && (
        <Callout tone="success" icon="eye-off-outline" text="Your commission and earning are left out." />
      )}
      <Card>
        <Text selectable>{message}</Text>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ send: { flex: 1 } });
