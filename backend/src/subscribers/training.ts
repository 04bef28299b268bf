import type { ModuleEntry } from '@rel/domain/api/training';
import { TOPIC_NAMES } from '@rel/domain/rules/training';
import type { Subscribers } from '../events';
import type { TrainingEvents } from '../services/training';
import { everyAgent, itsAgent, touches } from './refreshes';
import { comparing, log, saved } from './staffLog';

const moduleChanges = comparing<ModuleEntry>({
  Title: (module) => module.title,
  Topic: (module) => TOPIC_NAMES[module.topic],
  Video: (module) => module.video_id,
  Quiz: ({ quiz }) => quiz.map(({ q, options, answer }) => `${q} (${options[answer]})`).join('; '),
});

const modules = touches(['training'], everyAgent);

export const trainingSubscribers: Subscribers<TrainingEvents> = {
  'video.uploaded': [log(() => 'Uploaded a training video')],
  'module.saved': [
    log(({ module, before }) => saved(`module ${module.title}`, moduleChanges, module, before)),
    modules,
  ],
  'module.removed': [log(({ module }) => `Deleted the module ${module.title}`), modules],
  'video.watched': [touches(['training'], itsAgent)],
  'quiz.scored': [touches(['training'], itsAgent)],
};
