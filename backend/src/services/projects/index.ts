export { insertProject, type ProjectRow } from '../../models/projects/projects';
export type { StoredConfiguration } from '../../models/projects/tables';
export {
  browseProjects,
  forgetSavedProject,
  listFacets,
  mapProjects,
  saveProject,
  showProjectToAgent,
  sortKeySchema,
} from './browsing';
export { verifiedProjects } from './catalogue';
export { showProjectToStaff } from './changes';
export { directoryOf } from './directory';
export { createProject, editProject, listProjectsForStaff } from './editing';
export { addPicture, orderPhotos, removeProjectFile, setBrochure } from './gallery';
export { mirror } from './mirror';
export { PROJECT_FOLDER, storeBrochure, storePicture } from './pictures';
export { describeRegister, importRegister } from './registerImport';
export { importSheet } from './sheetImport';
export { hideUnverifiedDetails } from './unverified';
export { unverifyProject, verifyProject } from './verification';
export { requireProjectRow } from './views';
