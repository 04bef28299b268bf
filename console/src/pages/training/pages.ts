import { mdiGiftOutline, mdiSchoolOutline } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { Milestones } from './Milestones';
import { Modules } from './Modules';

export const trainingPages: ConsolePage[] = [
  { path: '/training', component: Modules, menu: { label: 'Training', icon: mdiSchoolOutline } },
  { path: '/milestones', component: Milestones, menu: { label: 'Milestones', icon: mdiGiftOutline } },
];
