import type { ReactElement } from 'react';
import { lazyComponent } from '../../components/common/lazyComponent';
import { useLead } from '../../hooks/useLeads';
import type { ScreenProps } from '../../navigation/params';
import { BuyerCardBubble } from '../projects/buyer/BuyerCardView';
import { Composer } from './Composer';
import { LeadUnavailable } from './LeadUnavailable';

const ChatThread = lazyComponent(() => import('./ChatThread'));

/** The composer and the card are props, so that the chat library's chunk shares no code with this one. */
export default function Chat(props: ScreenProps<'Chat'>): ReactElement {
  if (useLead(props.route.params.id).error?.status === 404) return <LeadUnavailable />;
  return <ChatThread {...props} composer={Composer} projectCard={BuyerCardBubble} />;
}
