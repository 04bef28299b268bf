import { accountSubscribers } from './accounts';
import { billingSubscribers } from './billing';
import { buyerSubscribers } from './buyers';
import { leaderboardSubscribers } from './leaderboard';
import { leadSubscribers } from './leads';
import { projectSubscribers } from './projects';
import { queueSubscribers } from './queue';
import { staffSubscribers } from './staff';
import { textSubscribers } from './texts';
import { trainingSubscribers } from './training';

export const SUBSCRIBERS = [
  accountSubscribers,
  staffSubscribers,
  projectSubscribers,
  buyerSubscribers,
  leadSubscribers,
  queueSubscribers,
  billingSubscribers,
  trainingSubscribers,
  leaderboardSubscribers,
  textSubscribers,
];
