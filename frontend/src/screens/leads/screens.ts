import type { LeadTab } from '@rel/domain/rules/leadWork';
import { deferred } from '../../navigation/deferred';
import type { Screens } from '../../navigation/params';

export type LeadParams = {
  LeadsList: { tab?: LeadTab } | undefined;
  LeadDetail: { id: string };
  Chat: { id: string };
};

export const leadScreens: Screens<LeadParams> = {
  LeadsList: { title: 'Leads', component: deferred('LeadsList') },
  LeadDetail: { title: 'Lead', component: deferred('LeadDetail') },
  Chat: { title: 'Chat', component: deferred('Chat') },
};
