import { Chat, defaultTheme, type MessageType, type Theme, type User } from '@flyerhq/react-native-chat-ui';
import { useIsFocused } from '@react-navigation/native';
import { millis, formatIstDateTime } from '@rel/domain/rules/ist';
import { CHAT_DISCLOSURE } from '@rel/domain/rules/leadWork';
import type { Palette } from '@rel/domain/palette';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import type { Message } from '@rel/domain/schemas/leadWork';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { LoadEarlierButton } from '../../components/common/LoadEarlierButton';
import { KeyboardAvoider } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { Text } from '../../components/common/Text';
import { useApiMutation, useNow, useApiList } from '../../hooks/useApi';
import { useForeground } from '../../hooks/useForeground';
import { useLead } from '../../hooks/useLeads';
import { usePalette } from '../../hooks/usePalette';
import type { ScreenProps } from '../../navigation/params';
import { useSession } from '../../stores/session';
import { RADIUS, SPACE } from '../../styles/theme';
import type { BuyerCardBubble } from '../projects/buyer/BuyerCardView';
import type { Composer } from './Composer';

const ME = { id: 'me' };

function chatTheme(palette: Palette): Theme {
  const { borders, colors, fonts } = defaultTheme;
  const body = { fontSize: 16, lineHeight: 22 };
  return {
    borders: { ...borders, messageBorderRadius: RADIUS.chip },
    colors: {
      ...colors,
      background: palette.ground,
      primary: palette.primary,
      secondary: palette.primaryTint,
      userAvatarNameColors: [palette.primaryText],
    },
    insets: { messageInsetsHorizontal: 14, messageInsetsVertical: 10 },
    fonts: {
      ...fonts,
      dateDividerTextStyle: { fontSize: 12, color: palette.quietText },
      userNameTextStyle: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
      receivedMessageBodyTextStyle: { ...body, color: palette.text },
      sentMessageBodyTextStyle: { ...body, color: palette.onPrimary },
    },
  };
}

function authorOf({ sender, agent_id, agent_name }: Message, myId: string | null, buyerName = 'Buyer'): User {
  if (sender === 'buyer') return { id: sender, firstName: buyerName };
  if (!agent_id || agent_id === myId) return ME;
  return { id: agent_id, firstName: agent_name ? `${agent_name} (earlier agent)` : 'Earlier agent' };
}

function toBubble(
  { id, text, project, created_at }: Message,
  author: User,
): MessageType.Text | MessageType.Custom {
  const bubble = { id, author, createdAt: millis(created_at) };
  return project ? { ...bubble, type: 'custom', metadata: project } : { ...bubble, type: 'text', text };
}

type ThreadProps = ScreenProps<'Chat'> & { composer: typeof Composer; projectCard: typeof BuyerCardBubble };

export default function ChatThread({
  navigation,
  route,
  composer: MessageComposer,
  projectCard: ProjectCard,
}: ThreadProps): ReactElement {
  const { id } = route.params;
  const palette = usePalette();
  const now = useNow();
  const lead = useLead(id).data;
  const thread = useApiList('GET /leads/{id}/messages', { params: { id } }, { offline: true });
  const { mutate: markRead } = useApiMutation('POST /leads/{id}/messages/{message_id}/read');

  const name = lead?.buyer.first_name;
  useEffect(() => {
    if (name) navigation.setOptions({ title: `Chat with ${name}` });
  }, [navigation, name]);

  const inView = [useIsFocused(), useForeground()].every(Boolean);
  const newest = thread.items[0]?.id;
  const unread = lead?.unread_messages;
  useEffect(() => {
    if (inView && unread && newest) markRead({ params: { id, message_id: newest } });
  }, [inView, unread, newest, id, markRead]);

  const myId = useSession().agentId;
  const bubbles = thread.items.map((message) => toBubble(message, authorOf(message, myId, name)));
  const changedHands = bubbles.some(({ author }) => author !== ME && author.id !== 'buyer');

  const earlier = <LoadEarlierButton pages={thread} what="messages" />;
  // The inverted list flips this itself. The library's own placeholder comes out mirrored on Android.
  const emptyThread = (
    <View>
      <Text variant="bodyLarge" tone="neutral" style={styles.emptyThread}>
        No messages yet. The buyer reads yours through a link sent by SMS.
      </Text>
    </View>
  );

  return (
    <KeyboardAvoider>
      <View style={styles.disclosure}>
        <Callout tone="neutral" icon="eye-outline" text={CHAT_DISCLOSURE} />
      </View>
      <View style={styles.thread}>
        <QueryView query={thread}>
          {() => (
            <Chat
              user={ME}
              showUserNames={changedHands}
              messages={bubbles}
              theme={chatTheme(palette)}
              usePreviewData={false}
              renderCustomMessage={({ metadata, author }, width) => (
                <>
                  {/* The library names the author of text alone. */}
                  {author.id !== ME.id && (
                    <Text variant="labelMedium" tone="primary" bold style={styles.author}>
                      {author.firstName}
                    </Text>
                  )}
                  <ProjectCard card={metadata as BuyerCard} width={width} />
                </>
              )}
              customDateHeaderText={(at) => formatIstDateTime(at, now)}
              // Not `onEndReached`: the library ignores it for good when a fast scroll lands on the very end.
              flatListProps={{ ListFooterComponent: earlier, ListEmptyComponent: emptyThread }}
              // The library's own box empties itself before the server has the message, so ours stands below.
              customBottomComponent={() => null}
              onSendPress={() => undefined}
            />
          )}
        </QueryView>
      </View>
      <MessageComposer key={id} leadId={id} closed={lead?.stage === 'lost'} />
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  disclosure: { padding: SPACE.sm },
  thread: { flex: 1 },
  author: { paddingHorizontal: 14, paddingVertical: SPACE.sm },
  emptyThread: { textAlign: 'center', marginHorizontal: SPACE.lg },
});
