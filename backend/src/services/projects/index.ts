export {
  deleteSavedProjects,
  insertProject,
  listAgentsAtProjects,
  type ProjectRow,
} from '../../models/projects/projects';
export type { StoredConfiguration } from '../../models/projects/tables';
export {
  browseProjects,
  listFacets,
  mapProjects,
  setProjectSaved,
  showProjectToAgent,
  sortKeySchema,
} from './browsing';
export { makeBuyerCard } from './buyerCards';
export { verifiedProjects } from './catalogue';
export { showProjectToStaff } from './changes';
export { saveCostRates, showCostRates } from './costRates';
export { confirmPrices, createProject, editProject, listProjectsForStaff } from './editing';
export type { ProjectEvents } from './events';
export { addPicture, orderPhotos, removeProjectFile, setBrochure } from './gallery';
export { describeCatalogue } from './phoneCopy';
export { PROJECT_FOLDER, storeBrochure, storePicture } from './pictures';
export { describeRegister, importRegister } from './registerImport';
export { importSheet } from './sheetImport';
export {
  clearLapsedVerifications,
  lockVerifiedProject,
  unverifyProject,
  verifyProject,
  verifyProjects,
} from './verification';
export { hideUnverifiedDetails, requireProjectRow } from './views';
