import { mdiAccountTieOutline, mdiTimerOutline } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { Agents } from './Agents';
import { LiveBoard } from './LiveBoard';

export const boardPages: ConsolePage[] = [
  { path: '/board', component: LiveBoard, menu: { label: 'Live board', icon: mdiTimerOutline } },
  { path: '/agents', component: Agents, menu: { label: 'Agents', icon: mdiAccountTieOutline } },
];
