import { type ReactElement, useLayoutEffect } from 'react';
import { usePushToken } from '../../../hooks/usePushToken';
import type { OfferFlow } from '../../../services/offers/OfferFlow';
import { endPractice } from '../../../services/offers/practice';
import { useOfferFlow } from '../../../stores/offerFlow';
import { type OpenOffer, useOfferSheet } from '../../../stores/offerSheet';
import { blockTaps } from '../../../stores/tapShield';
import { DeclineReasons } from './DeclineReasons';
import { FullScreenOverlay } from './FullScreenOverlay';
import { OfferSheet } from './OfferSheet';

function OpenSheet({ open, flow }: { open: OpenOffer; flow: OfferFlow }): ReactElement {
  const { id } = open.offer;
  const title = open.practice ? 'Practice offer' : open.offer.test ? 'Test offer' : 'Site visit offer';
  // When the sheet closes, the second half of a double tap must miss the tabs beneath it.
  useLayoutEffect(() => blockTaps, []);
  return (
    <FullScreenOverlay label={title}>
      <OfferSheet
        key={id}
        title={title}
        open={open}
        onShown={() => open.practice || void flow.reportShown(id, 'sheet')}
        onAnswer={open.practice ? endPractice : (answer) => void flow.answer(id, answer)}
      />
    </FullScreenOverlay>
  );
}

/** Mounted once while an agent is signed in, above the navigator and its dialogs. */
export function OfferHost(): ReactElement {
  const { flow } = useOfferFlow();
  usePushToken();
  const { open, declinedId } = useOfferSheet();
  return (
    <>
      {open && flow && <OpenSheet open={open} flow={flow} />}
      {declinedId && <DeclineReasons offerId={declinedId} />}
    </>
  );
}
