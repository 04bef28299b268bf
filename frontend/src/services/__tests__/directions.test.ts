import { Linking, Platform } from 'react-native';
import { useSnackbar } from '../../stores/snackbar';
import { openDirections } from '../directions';

const SITE = { name: 'Sample & Sons', lat: 12.9698, lng: 77.75 };

test("hands only the coordinates to the phone's maps app", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDirections(SITE);
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=12.9698,77.75&dirflg=d'
      : 'geo:12.9698,77.75?q=12.9698,77.75',
  );
});

test('gives the coordinates when the phone has no maps app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found to handle Intent'));
  await openDirections(SITE);
  expect(useSnackbar.getState().current.text).toBe('No maps app opened. The site is at 12.9698, 77.75');
});
