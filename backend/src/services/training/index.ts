export { insertModule } from '../../models/training/modules';
export { describeCourse, listCourses, listModules, postProgress, removeModule, saveModule } from './modules';
export { storeVideo, videoKey } from './videos';
