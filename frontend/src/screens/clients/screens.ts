import { onDemand } from '../../components/common/onDemand';
import type { Screens } from '../../navigation/params';

export type ClientParams = { RegisterClient: { project_id?: string } | undefined };

export const clientScreens: Screens<ClientParams> = {
  RegisterClient: { title: 'Register own client', component: onDemand(() => import('./RegisterClient')) },
};
