import type { Screens } from '../../navigation/params';

export type LeadParams = { LeadsList: undefined; LeadDetail: { id: string }; Chat: { id: string } };

export const leadScreens: Screens<LeadParams> = {
  LeadsList: { title: 'Leads', component: () => null },
  LeadDetail: { title: 'Lead', component: () => null },
  Chat: { title: 'Chat', component: () => null },
};
