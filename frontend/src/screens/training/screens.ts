import { deferred } from '../../navigation/deferred';
import type { Screens } from '../../navigation/params';

export type TrainingParams = { Training: undefined; Lesson: { id: string } };

export const trainingScreens: Screens<TrainingParams> = {
  Training: { title: 'Training', component: deferred('Training') },
  Lesson: { title: 'Training', component: deferred('Lesson') },
};
