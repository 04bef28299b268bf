import type { Screens } from '../../navigation/params';

export type ProjectParams = { ProjectsList: undefined; ProjectDetail: { id: string } };

export const projectScreens: Screens<ProjectParams> = {
  ProjectsList: { title: 'Projects', component: () => null },
  ProjectDetail: { title: 'Project', component: () => null },
};
