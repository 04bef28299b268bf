import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { OPEN_PATH } from '../services/appLink';
import type { TabParams } from './params';
import { SCREEN_NAMES, TABS } from './screens';

const kebab = (name: string): string => name.replace(/(.)([A-Z])/g, '$1-$2').toLowerCase();

// Home's tab has no prefix, so a screen named like another tab would take that tab's address.
const INNER_SCREENS = SCREEN_NAMES.filter((screen) => !TABS.some(({ first }) => first === screen));

/** Gives each screen a web address, such as /leads/lead-detail?id=…, so that Back and reload work. */
export const LINKING: LinkingOptions<TabParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  // Most starts are at Home, and need not wait for a hundred patterns to be compiled.
  getStateFromPath: (path, options) =>
    path === '/' || OPEN_PATH.test(path)
      ? { routes: [{ name: 'HomeTab', state: { routes: [{ name: 'Home', path: '/' }] } }] }
      : getStateFromPath(path, options),
  config: {
    screens: Object.fromEntries(
      TABS.map(({ name, first, path }) => {
        const screens = Object.fromEntries([
          [first, ''],
          ...INNER_SCREENS.map((screen) => [screen, kebab(screen)]),
        ]);
        return [name, { path, initialRouteName: first, screens }];
      }),
    ),
  },
};
