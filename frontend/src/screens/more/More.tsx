import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Page } from '../../components/common/Page';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { PrivacyButton } from '../../components/PrivacyButton';
import { useMe } from '../../hooks/useMe';
import { usePalette } from '../../hooks/usePalette';
import type { ScreenProps } from '../../navigation/params';
import { SPACE } from '../../styles/theme';

const ENTRIES = [
  { screen: 'Training', icon: 'school-outline', hint: 'Projects, locations, pitch and closing' },
  { screen: 'Leaderboard', icon: 'trophy-outline', hint: "This month's rank, and your milestones" },
  { screen: 'Agency', icon: 'domain', hint: "Your members' leads and payouts" },
  { screen: 'Profile', icon: 'account-circle-outline', hint: 'Your details, bank and notifications' },
  { screen: 'Help', icon: 'help-circle-outline', hint: 'Reach operations; how turns and pay work' },
] as const;

export function More({ navigation }: ScreenProps<'More'>): ReactElement {
  const { primaryText } = usePalette();
  const agencyAdmin = useMe().data?.agency_admin;
  return (
    <Page>
      {ENTRIES.filter(({ screen }) => screen !== 'Agency' || agencyAdmin).map(({ screen, icon, hint }) => (
        <Card key={screen} onPress={() => navigation.navigate(screen)}>
          <Row style={styles.entry}>
            <Icon name={icon} size={28} color={primaryText} />
            <View style={styles.texts}>
              <Text variant="titleMedium">{screen}</Text>
              <Text tone="neutral">{hint}</Text>
            </View>
            <Icon name="chevron-right" />
          </Row>
        </Card>
      ))}
      <PrivacyButton />
    </Page>
  );
}

const styles = StyleSheet.create({ entry: { gap: SPACE.md }, texts: { flex: 1 } });
