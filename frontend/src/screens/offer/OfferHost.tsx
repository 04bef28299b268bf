import type { ReactElement } from 'react';
import { useOfferFlow } from '../../hooks/useOfferFlow';
import { usePushes } from '../../hooks/usePushes';
import { endPractice } from '../../services/offers/practice';
import { useOfferSheet } from '../../stores/offerSheet';
import { DeclineReasons } from './DeclineReasons';
import { OfferSheet } from './OfferSheet';
import { TopLayer } from './TopLayer';

/** Mounted once while an agent is signed in, above the navigator and its dialogs. */
export function OfferHost(): ReactElement | null {
  const flow = useOfferFlow();
  usePushes(flow);
  const { open, declinedId } = useOfferSheet();
  if (!open || !flow) return declinedId ? <DeclineReasons offerId={declinedId} /> : null;
  const { id } = open.offer;
  const title = open.practice ? 'Practice offer' : 'Site visit offer';
  return (
    <TopLayer label={title}>
      <OfferSheet
        key={id}
        title={title}
        open={open}
        onShown={() => open.practice || void flow.reportShown(id)}
        onAnswer={open.practice ? endPractice : (answer) => void flow.answer(id, answer)}
      />
    </TopLayer>
  );
}
