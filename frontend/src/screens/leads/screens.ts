import type { LeadTab } from '@rel/domain/leadWork';
import { onDemand } from '../../components/common/onDemand';
import type { Screens } from '../../navigation/params';

export type LeadParams = {
  LeadsList: { tab?: LeadTab } | undefined;
  LeadDetail: { id: string };
  Chat: { id: string };
};

export const leadScreens: Screens<LeadParams> = {
  LeadsList: { title: 'Leads', component: onDemand(() => import('./LeadsList')) },
  LeadDetail: { title: 'Lead', component: onDemand(() => import('./LeadDetail')) },
  Chat: { title: 'Chat', component: onDemand(() => import('./ChatThread')) },
};
