import { useIsFocused } from '@react-navigation/native';
import type { Notice } from '@rel/domain/api/accounts';
import { formatIstDateTime } from '@rel/domain/rules/ist';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { Icon, type IconName } from '../../components/common/Icon';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useApiMutation, useNow } from '../../hooks/useApi';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNotices } from '../../hooks/useNotices';
import { usePalette } from '../../hooks/usePalette';
import { useEarningsHidden } from '../../stores/buyerMode';
import { useConnection } from '../../stores/connection';
import { SPACE } from '../../styles/theme';

const ICONS: Record<Notice['kind'], IconName> = {
  queue: 'timer-alert-outline',
  lead: 'account-outline',
  account: 'shield-account-outline',
  chat: 'message-text-outline',
  follow_up: 'calendar-clock-outline',
  registration: 'account-plus-outline',
  booking: 'file-document-outline',
};

function useOpenNotice({ kind, lead_id }: Notice): (() => void) | undefined {
  const navigation = useAppNavigation();
  if (kind === 'queue') return () => navigation.navigate('YourTurns');
  if (kind === 'booking') return () => navigation.navigate('BookingsTab');
  if (lead_id) return () => navigation.navigate(kind === 'chat' ? 'Chat' : 'LeadDetail', { id: lead_id });
  return kind === 'registration' ? () => navigation.navigate('LeadsList', { tab: 'own' }) : undefined;
}

function NoticeCard({ notice, fresh, now }: { notice: Notice; fresh: boolean; now: number }): ReactElement {
  const { primaryText, primaryTint, quietText, variant } = usePalette();
  const open = useOpenNotice(notice);
  // A booking's notice names the commission.
  const bodyHidden = useEarningsHidden() && notice.kind === 'booking';
  return (
    <Card onPress={open}>
      <Row style={styles.notice}>
        <View style={[styles.disc, { backgroundColor: fresh ? primaryTint : variant }]}>
          <Icon name={ICONS[notice.kind]} color={fresh ? primaryText : quietText} />
        </View>
        <View style={styles.texts}>
          <Text variant="titleMedium" bold={fresh}>
            {notice.title}
          </Text>
          {!bodyHidden && <Text tone="neutral">{notice.body}</Text>}
          <Row spread wrap>
            <Text variant="bodySmall" tone="neutral">
              {formatIstDateTime(notice.created_at, now)}
            </Text>
            {fresh && <Pill label="New" tone="primary" />}
          </Row>
        </View>
        {open && <Icon name="chevron-right" size={20} />}
      </Row>
    </Card>
  );
}

/** Seeing the inbox reads it, but what was new stays marked until the agent leaves. */
export default function Inbox(): ReactElement {
  const notices = useNotices();
  const now = useNow();
  const { mutate: markRead } = useApiMutation('POST /me/notices/{id}/read');
  const [freshIds] = useState(() => new Set<string>());
  const focused = useIsFocused();
  const online = useConnection((connection) => connection.online);
  const unreadUpTo = notices.first?.unread ? notices.items[0]?.id : undefined;

  useEffect(() => {
    for (const { id, read } of notices.items) if (!read) freshIds.add(id);
  }, [notices.items, freshIds]);

  useEffect(() => {
    if (focused && online && unreadUpTo) markRead({ params: { id: unreadUpTo } });
  }, [focused, online, unreadUpTo, markRead]);

  return (
    <CardList
      pages={notices}
      oneColumn
      renderCard={(notice) => (
        <NoticeCard notice={notice} fresh={!notice.read || freshIds.has(notice.id)} now={now} />
      )}
      empty={{
        icon: 'bell-outline',
        title: 'Nothing in your inbox',
        hint: 'News about your queue, leads, bookings and payouts is kept here.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', gap: 12 },
  disc: { padding: SPACE.sm, borderRadius: SPACE.lg },
  texts: { flex: 1, gap: SPACE.xs },
});
