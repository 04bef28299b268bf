import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useConnection } from '../../../../stores/connection';
import { answerWith, renderInApp } from '../../../../testing/render';
import { SignOut } from '../SignOut';

const PATIENT = { timeout: 20_000 };

test('signing out asks first while notes are unsent', async () => {
  const requests = answerWith({ 'POST /auth/sign-out': () => null });
  useConnection.setState({ waitingNotes: 2 });
  renderInApp(<SignOut />);
  fireEvent.press(screen.getByText('Sign out'));
  await screen.findByText(/2 notes will be lost/, {}, PATIENT);
  expect(requests).toEqual([]);
  fireEvent.press(screen.getByText('Sign out anyway'));
  await waitFor(() => expect(requests).toMatchObject([{ route: 'POST /auth/sign-out' }]), PATIENT);
});
