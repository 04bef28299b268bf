import type { ROUTES } from '@rel/domain/api/contract';
import { accountHandlers } from './accounts';
import { billingHandlers } from './billing';
import { buyerHandlers } from './buyers';
import { catalogueHandlers } from './catalogue';
import { downloadHandlers } from './downloads';
import type { Handlers } from './handlers';
import { leaderboardHandlers } from './leaderboard';
import { leadHandlers } from './leads';
import { payoutHandlers } from './payouts';
import { privacyHandlers } from './privacy';
import { projectHandlers } from './projects';
import { queueHandlers } from './queue';
import { reportHandlers } from './reports';
import { staffHandlers } from './staff';
import { textHandlers } from './texts';
import { trainingHandlers } from './training';
import { visitHandlers } from './visits';

export const HANDLERS: Handlers<typeof ROUTES> = {
  ...accountHandlers,
  ...queueHandlers,
  ...projectHandlers,
  ...catalogueHandlers,
  ...leadHandlers,
  ...visitHandlers,
  ...buyerHandlers,
  ...staffHandlers,
  ...billingHandlers,
  ...payoutHandlers,
  ...trainingHandlers,
  ...leaderboardHandlers,
  ...textHandlers,
  ...privacyHandlers,
  ...reportHandlers,
  ...downloadHandlers,
};
