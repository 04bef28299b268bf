import { useSession } from '../session';
import { queueSnackbar, showSnackbar, useSnackbar } from '../snackbar';

const waiting = () => [useSnackbar.getState().current?.text, useSnackbar.getState().queued?.text];

test('what was said to one account is gone before the next', () => {
  useSession.setState({ phase: 'agent', agentId: 'first' });
  queueSnackbar('Invoice paid');
  useSession.setState({ phase: 'signed_out', agentId: null });
  showSnackbar('Your account is deleted');
  expect(waiting()).toEqual(['Your account is deleted', undefined]);
  useSession.setState({ phase: 'onboarding', agentId: null });
  expect(waiting()).toEqual([undefined, undefined]);
});
