import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';
import { useMe } from '../../../hooks/useMe';
import { useConnection } from '../../../stores/connection';
import { answerWith, renderInApp } from '../../../testing/render';
import { Page } from '../Page';

const spinner = () => screen.UNSAFE_getByType(RefreshControl);

const setOnline = (online) =>
  act(async () => {
    useConnection.setState({ online });
    onlineManager.setOnline(online);
  });

function Screen() {
  const { data, refetch } = useMe();
  return (
    <Page onRefresh={refetch}>
      <Text>{data?.name}</Text>
    </Page>
  );
}

test('a pull spins only while there is a network, and its refresh follows once there is one', async () => {
  const routes = { 'GET /me': async () => ({ name: 'Before' }) };
  answerWith(routes);
  renderInApp(<Screen />);
  await screen.findByText('Before');

  await setOnline(false);
  await act(async () => fireEvent(spinner(), 'refresh'));
  expect(spinner().props.refreshing).toBe(false);

  let reply;
  routes['GET /me'] = () => new Promise((resolve) => (reply = resolve));
  await setOnline(true);
  await waitFor(() => expect(reply).toBeDefined());
  expect(spinner().props.refreshing).toBe(true);
  await act(async () => reply({ name: 'After' }));
  await screen.findByText('After');
  expect(spinner().props.refreshing).toBe(false);
});
