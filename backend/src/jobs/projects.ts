import { MINUTE } from '@rel/domain/rules/ist';
import { clearLapsedVerifications } from '../services/projects';
import type { Job } from './loop';

export const projectJobs: Job[] = [{ name: 'verifications', everyMs: MINUTE, run: clearLapsedVerifications }];
