import type { ModuleEntry } from '@rel/domain/api/training';
import type { Generated, JSONColumnType } from 'kysely';

export interface TrainingTables {
  training_modules: Omit<ModuleEntry, 'quiz'> & {
    id: Generated<string>;
    version: Generated<number>;
    seq: Generated<number>;
    quiz: JSONColumnType<ModuleEntry['quiz']>;
  };
  training_progress: {
    agent_id: string;
    module_id: string;
    percent: number | null;
    watched: Generated<boolean>;
  };
}
