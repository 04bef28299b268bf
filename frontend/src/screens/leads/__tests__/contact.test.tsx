import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { conflict } from '@rel/domain/failure';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';
import { answerWith, renderInApp } from '../../../testing/render';
import ChatThread from '../ChatThread';
import { Composer } from '../Composer';
import { ContactActions } from '../ContactActions';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

// A list draws its rows on a timer, which must fire only while a test waits.
jest.useFakeTimers();

const LEAD = { id: 'lead', stage: 'locked', unread_messages: 1, buyer: { first_name: 'Sample' } };
const pageOf = (...items) => ({ items, next_cursor: null });
const PATIENT = { timeout: 20_000 };

test('Call opens the dialler with the virtual number, and a refusal opens nothing', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const replies = [
    () => Promise.reject(conflict('CALLS_NOT_SET_UP', 'Not set up')),
    () => ({ dial_target: '+918045670001' }),
  ];
  answerWith({
    'GET /config': () => ({ demo: false }),
    'GET /leads/lead/calls': () => pageOf({ dialled: false }),
    'POST /leads/lead/call': () => replies.shift()(),
  });
  renderInApp(<ContactActions lead={LEAD} />);
  fireEvent.press(screen.getByText('Call'));
  await screen.findByText('Not set up', {}, PATIENT);
  expect(openURL).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Call'));
  await screen.findByText(/^Dial \+918045670001/, {}, PATIENT);
  expect(openURL.mock.calls).toEqual([['tel:+918045670001']]);
});

const created_at = new Date().toISOString();

function openChat(thread) {
  const requests = answerWith({
    'GET /auth/session': () => ({ server_time: created_at }),
    'GET /leads/open': () => pageOf(),
    'GET /leads/lead': () => LEAD,
    'GET /leads/lead/messages': () => pageOf(...thread),
    'POST /leads/lead/messages': ({ body }) => thread.unshift({ ...body, sender: 'agent', created_at }),
    'POST /leads/lead/messages/hello/read': () => null,
  });
  const Stack = createNativeStackNavigator();
  renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="Chat" initialParams={{ id: 'lead' }}>
        {(props) => <ChatThread {...props} composer={Composer} />}
      </Stack.Screen>
    </Stack.Navigator>,
  );
  return requests;
}

test("an empty chat's text reads the right way round in the inverted list", async () => {
  openChat([]);
  const flips = [];
  for (let node = await screen.findByText(/^No messages yet/, {}, PATIENT); node; node = node.parent)
    if (typeof node.type === 'string') flips.push(...(StyleSheet.flatten(node.props.style)?.transform ?? []));

  const along = (axis) => flips.reduce((product, flip) => product * (flip[axis] ?? flip.scale ?? 1), 1);
  expect(flips).not.toEqual([]);
  expect([along('scaleX'), along('scaleY')]).toEqual([1, 1]);
});

test('the chat shows its thread on a phone, marks it read and sends', async () => {
  const thread = [{ id: 'hello', sender: 'buyer', text: 'ನಮಸ್ಕಾರ', created_at }];
  const requests = openChat(thread);
  await screen.findByText('ನಮಸ್ಕಾರ', {}, PATIENT);
  await waitFor(() =>
    expect(requests.map(({ route }) => route)).toContain('POST /leads/lead/messages/hello/read'),
  );
  fireEvent.changeText(screen.getByLabelText('Message'), 'On my way');
  fireEvent.press(screen.getByText('Send'));
  await screen.findByText('On my way', {}, PATIENT);
  expect(thread[0].id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
