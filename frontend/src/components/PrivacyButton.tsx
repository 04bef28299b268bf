import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { serverUrl } from '../services/origin';
import { showSnackbar } from '../stores/snackbar';
import { Button } from './common/Button';

export function PrivacyButton(): ReactElement {
  const open = (): void =>
    void Linking.openURL(serverUrl('/privacy')).catch(() => showSnackbar('No browser could open the notice'));
  return <Button mode="text" icon="open-in-new" label="Privacy notice" onPress={open} />;
}
