import type { ReactElement } from 'react';
import { onDemand } from '../../components/common/onDemand';
import type { ScreenProps } from '../../navigation/params';
import { Composer } from './Composer';

const ChatThread = onDemand(() => import('./ChatThread'));

/** The composer is handed in, so that the chat library's chunk shares no form code with this one. */
export default function Chat(props: ScreenProps<'Chat'>): ReactElement {
  return <ChatThread {...props} composer={Composer} />;
}
