import { deferred } from '../../navigation/deferred';
import type { Screens } from '../../navigation/params';

export type ClientParams = { RegisterClient: { project_id?: string } | undefined };

export const clientScreens: Screens<ClientParams> = {
  RegisterClient: { title: 'Register own client', component: deferred('RegisterClient') },
};
