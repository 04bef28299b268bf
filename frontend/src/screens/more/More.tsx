import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Line } from '../../components/common/Line';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { useMe } from '../../hooks/useMe';
import { usePalette } from '../../hooks/usePalette';
import type { ScreenProps } from '../../navigation/params';
import { SPACE } from '../../styles/theme';

const ENTRIES = [
  { screen: 'Training', icon: 'school-outline', hint: 'Projects, locations, pitch and closing' },
  { screen: 'Leaderboard', icon: 'trophy-outline', hint: "This month's rank, and your milestones" },
  { screen: 'Agency', icon: 'domain', hint: "Your members' leads and payouts" },
  { screen: 'Profile', icon: 'account-circle-outline', hint: 'Your details, bank and notifications' },
] as const;

export function More({ navigation }: ScreenProps<'More'>): ReactElement {
  const { primaryText } = usePalette();
  const agencyAdmin = useMe().data?.agency_admin;
  return (
    <Page>
      {ENTRIES.filter(({ screen }) => screen !== 'Agency' || agencyAdmin).map(({ screen, icon, hint }) => (
        <Panel key={screen} onPress={() => navigation.navigate(screen)}>
          <Line style={styles.entry}>
            <Icon name={icon} size={28} color={primaryText} />
            <View style={styles.words}>
              <Words variant="titleMedium">{screen}</Words>
              <Words tone="neutral">{hint}</Words>
            </View>
            <Icon name="chevron-right" />
          </Line>
        </Panel>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ entry: { gap: SPACE.md }, words: { flex: 1 } });
