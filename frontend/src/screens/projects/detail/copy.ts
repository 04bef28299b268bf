import { setStringAsync } from 'expo-clipboard';
import { showSnackbar } from '../../../stores/snackbar';

export async function copy(text: string, name: string): Promise<void> {
  showSnackbar((await setStringAsync(text)) ? `${name} copied` : `${name} could not be copied`);
}
