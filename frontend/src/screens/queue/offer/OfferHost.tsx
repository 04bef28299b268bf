import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOfferFlow } from '../../../hooks/useOfferFlow';
import { usePushes } from '../../../hooks/usePushes';
import type { OfferFlow } from '../../../services/offers/OfferFlow';
import { endPractice } from '../../../services/offers/practice';
import { type OpenOffer, useOfferSheet } from '../../../stores/offerSheet';
import { DeclineReasons } from './DeclineReasons';
import { FullScreenOverlay } from './FullScreenOverlay';
import { OfferSheet } from './OfferSheet';

const DOUBLE_TAP_MS = 400;

function OpenSheet({ open, flow }: { open: OpenOffer; flow: OfferFlow }): ReactElement {
  const { id } = open.offer;
  const title = open.practice ? 'Practice offer' : 'Site visit offer';
  return (
    <FullScreenOverlay label={title}>
      <OfferSheet
        key={id}
        title={title}
        open={open}
        onShown={() => open.practice || void flow.reportShown(id)}
        onAnswer={open.practice ? endPractice : (answer) => void flow.answer(id, answer)}
      />
    </FullScreenOverlay>
  );
}

/** Outlasts the sheet by a moment, so that the second half of a double tap misses the tabs beneath. */
function TapShield({ sheetOpen }: { sheetOpen: boolean }): ReactElement | null {
  const [up, setUp] = useState(false);
  if (sheetOpen && !up) setUp(true);
  useEffect(() => {
    if (sheetOpen) return;
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [sheetOpen]);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/** Mounted once while an agent is signed in, above the navigator and its dialogs. */
export function OfferHost(): ReactElement {
  const flow = useOfferFlow();
  usePushes(flow);
  const { open, declinedId } = useOfferSheet();
  return (
    <>
      <TapShield sheetOpen={open !== null} />
      {open && flow && <OpenSheet open={open} flow={flow} />}
      {declinedId && <DeclineReasons offerId={declinedId} />}
    </>
  );
}
