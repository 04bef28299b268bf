import type { ModuleRow } from '../../models/training/modules';

export interface TrainingEvents {
  'video.uploaded': { video_id: string };
  'module.saved': { module: ModuleRow; before?: ModuleRow };
  'module.removed': { module: ModuleRow };
  'video.watched': { agent_id: string };
  'quiz.scored': { agent_id: string };
}
