import { onDemand } from '../../components/common/onDemand';
import type { Screens } from '../../navigation/params';

export type TrainingParams = { Training: undefined; Lesson: { id: string } };

export const trainingScreens: Screens<TrainingParams> = {
  Training: { title: 'Training', component: onDemand(() => import('./Training')) },
  Lesson: { title: 'Training', component: onDemand(() => import('./Lesson')) },
};
