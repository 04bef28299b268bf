import { deferred } from '../../navigation/deferred';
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
  ProjectsList: { title: 'Projects', component: deferred('ProjectsList') },
  ProjectDetail: { title: 'Project', component: deferred('ProjectDetail') },
  ProjectPictures: { title: 'Pictures', component: deferred('ProjectPictures') },
  CompareProjects: { title: 'Compare', component: deferred('CompareProjects') },
};
