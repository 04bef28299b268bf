import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { TabParams } from './params';
import { SCREEN_NAMES, TABS } from './screens';

const kebab = (name: string): string => name.replace(/(?<=.)([A-Z])/g, '-$1').toLowerCase();

/** Gives each screen a web address, such as /leads/lead-detail?id=…, so that Back and reload work. */
export const LINKING: LinkingOptions<TabParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    screens: Object.fromEntries(
      TABS.map(({ name, first, path }) => {
        const screens = Object.fromEntries(
          SCREEN_NAMES.map((screen) => [screen, screen === first ? '' : kebab(screen)]),
        );
        return [name, { path, initialRouteName: first, screens }];
      }),
    ),
  },
};
