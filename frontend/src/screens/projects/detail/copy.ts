import { setStringAsync } from 'expo-clipboard';
import { say } from '../../../stores/snacks';

export async function copy(text: string, name: string): Promise<void> {
  say((await setStringAsync(text)) ? `${name} copied` : `${name} could not be copied`);
}
