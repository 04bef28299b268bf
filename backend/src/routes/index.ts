import type { ROUTES } from '@rel/domain/api/contract';
import { accountHandlers } from './accounts';
import type { Handlers } from './handlers';
import { noticeHandlers } from './notices';
import { queueHandlers } from './queue';
import { projectHandlers } from './projects';
import { leadHandlers } from './leads';
import { presalesHandlers } from './presales';
import { registrationHandlers } from './registrations';
import { staffHandlers } from './staff';
import { bookingHandlers } from './bookings';
import { profileHandlers } from './profile';
import { agencyHandlers } from './agencies';
import { trainingHandlers } from './training';
import { leaderboardHandlers } from './leaderboard';

export const HANDLERS: Handlers<typeof ROUTES> = {
  ...accountHandlers,
  ...noticeHandlers,
  ...queueHandlers,
  ...projectHandlers,
  ...leadHandlers,
  ...presalesHandlers,
  ...registrationHandlers,
  ...staffHandlers,
  ...bookingHandlers,
  ...profileHandlers,
  ...agencyHandlers,
  ...trainingHandlers,
  ...leaderboardHandlers,
};
