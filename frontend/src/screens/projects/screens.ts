import { onDemand } from '../../components/common/onDemand';
import type { Screens } from '../../navigation/params';

export type ProjectParams = {
  ProjectsList: undefined;
  ProjectDetail: { id: string };
  /** `at` is the picture to open on, counted from 0. */
  ProjectPictures: { id: string; at?: string };
  /** `ids` are two or three, joined by commas. */
  CompareProjects: { ids: string };
};

export const projectScreens: Screens<ProjectParams> = {
  ProjectsList: { title: 'Projects', component: onDemand(() => import('./ProjectsList')) },
  ProjectDetail: { title: 'Project', component: onDemand(() => import('./ProjectDetail')) },
  ProjectPictures: { title: 'Pictures', component: onDemand(() => import('./ProjectPictures')) },
  CompareProjects: { title: 'Compare', component: onDemand(() => import('./CompareProjects')) },
};
