import type { ReactElement } from 'react';
import { onDemand } from '../../components/common/onDemand';
import { useLead } from '../../hooks/useLeads';
import type { ScreenProps } from '../../navigation/params';
import { Composer } from './Composer';
import { LeadGone } from './LeadGone';

const ChatThread = onDemand(() => import('./ChatThread'));

/** The composer is handed in, so that the chat library's chunk shares no form code with this one. */
export default function Chat(props: ScreenProps<'Chat'>): ReactElement {
  if (useLead(props.route.params.id).error?.status === 404) return <LeadGone />;
  return <ChatThread {...props} composer={Composer} />;
}
