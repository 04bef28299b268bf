import type { ComponentType } from 'react';
import { adminPages } from '../pages/admin/pages';
import { agencyPages } from '../pages/agencies/pages';
import { boardPages } from '../pages/board/pages';
import { bookingPages } from '../pages/bookings/pages';
import { buyerPages } from '../pages/buyers/pages';
import { leadPages } from '../pages/leads/pages';
import { overviewPages } from '../pages/overview/pages';
import { projectPages } from '../pages/projects/pages';
import { registrationPages } from '../pages/registrations/pages';
import { trainingPages } from '../pages/training/pages';

export interface ConsolePage {
  /** Under /ops, such as "/leads/:id". */
  path: string;
  component: ComponentType;
  /** Its entry in the side menu; `icon` is a path from @mdi/js. */
  menu?: { label: string; icon: string; adminOnly?: true };
}

export const PAGES: ConsolePage[] = [
  ...overviewPages,
  ...boardPages,
  ...buyerPages,
  ...leadPages,
  ...registrationPages,
  ...projectPages,
  ...bookingPages,
  ...agencyPages,
  ...trainingPages,
  ...adminPages,
];
