import type { Screens } from '../../navigation/params';

export type TrainingParams = { Training: undefined };

export const trainingScreens: Screens<TrainingParams> = {
  Training: { title: 'Training', component: () => null },
};
