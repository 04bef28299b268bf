import { mdiOfficeBuildingOutline } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { ProjectPage } from './ProjectPage';
import { ProjectsPage } from './ProjectsPage';
import { RegisterPage } from './RegisterPage';
import { SheetPage } from './SheetPage';

export const projectPages: ConsolePage[] = [
  { path: '/projects', component: ProjectsPage, menu: { label: 'Projects', icon: mdiOfficeBuildingOutline } },
  { path: '/projects/import', component: SheetPage },
  { path: '/projects/register', component: RegisterPage },
  { path: '/projects/:id', component: ProjectPage },
];
