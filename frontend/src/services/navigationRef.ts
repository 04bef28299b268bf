import { createNavigationContainerRef } from '@react-navigation/native';
import type { TabParams } from '../navigation/params';

/** For code outside any screen, such as the offer sheet. */
export const navigationRef = createNavigationContainerRef<TabParams>();
