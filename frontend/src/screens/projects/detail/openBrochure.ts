import { Linking } from 'react-native';
import { serverUrl } from '../../../services/origin';
import { OFFLINE_MESSAGE, useConnection } from '../../../stores/connection';
import { showSnackbar } from '../../../stores/snackbar';

export function openBrochure(path: string): void {
  if (!useConnection.getState().online) return showSnackbar(OFFLINE_MESSAGE);
  Linking.openURL(serverUrl(path)).catch(() => showSnackbar('No app on this phone opens the brochure'));
}
