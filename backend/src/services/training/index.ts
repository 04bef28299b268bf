export { deleteProgress, insertModule } from '../../models/training/modules';
export type { TrainingEvents } from './events';
export {
  describeCourse,
  listCourses,
  listModules,
  markWatched,
  postProgress,
  removeModule,
  saveModule,
} from './modules';
export { storeVideo, videoKey } from './videos';
