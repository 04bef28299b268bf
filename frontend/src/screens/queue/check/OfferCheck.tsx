import { toneColors } from '@rel/domain/palette';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Callout } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Page } from '../../../components/common/Page';
import { Row } from '../../../components/common/Row';
import { Skeleton } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { useRowShiftGuard } from '../../../hooks/useRowShiftGuard';
import { showSnackbar } from '../../../stores/snackbar';
import { useTestOffer } from '../../../stores/testOffer';
import { SPACE } from '../../../styles/theme';
import type { Check } from './checks';
import { TestOfferCard } from './TestOfferCard';
import { usePhoneChecks } from './usePhoneChecks';

const STATES = {
  good: { icon: 'check-circle', tone: 'success', word: 'Ready' },
  bad: { icon: 'alert', tone: 'warning', word: 'Needs fixing' },
  unknown: { icon: 'help-circle-outline', tone: 'primary', word: 'Check once' },
} as const;

function CheckRow({
  check: { title, state, detail, fix },
  first,
}: {
  check: Check;
  first: boolean;
}): ReactElement {
  const palette = usePalette();
  const { icon, tone, word } = STATES[state];
  return (
    <Row style={[styles.row, !first && styles.divided, { borderColor: palette.outline }]}>
      <Icon name={icon} color={toneColors(palette, tone).text} />
      <View style={styles.texts}>
        <View accessible>
          <Row spread wrap style={styles.heading}>
            <Text variant="titleMedium">{title}</Text>
            <Text variant="labelMedium" tone={tone} bold>
              {word}
            </Text>
          </Row>
          <Text tone="neutral">{detail}</Text>
        </View>
        {fix && (
          <Button
            mode="contained-tonal"
            label={fix.label}
            onPress={() =>
              void fix.run().catch(() => showSnackbar("This phone couldn't do that. Try its Settings app"))
            }
            style={styles.fix}
          />
        )}
      </View>
    </Row>
  );
}

function verdictOf(checks: Check[], testPassed: boolean): [headline: string, hint: string] {
  const bad = checks.filter(({ state }) => state === 'bad').length;
  if (bad)
    return [`${countOf(bad, 'thing')} to fix`, 'Until then, an offer could run out without your knowing.'];
  if (testPassed) return ['Yes, offers reach you', 'Check again after a system update.'];
  if (checks.some(({ state }) => state === 'unknown'))
    return [
      'Almost there',
      "Your phone's maker adds limits that the app cannot see. Check them once, then test.",
    ];
  return ['Your settings are right', 'Send yourself a test offer to be sure.'];
}

function Verdict({ checks }: { checks: Check[] }): ReactElement {
  const [headline, hint] = verdictOf(checks, useTestOffer().result === 'in_background');
  return (
    <View role="status" accessibilityLiveRegion="polite">
      <Text variant="headlineSmall" bold>
        {headline}
      </Text>
      <Text tone="neutral">{hint}</Text>
    </View>
  );
}

export default function OfferCheck(): ReactElement {
  const checks = usePhoneChecks();
  useRowShiftGuard(checks?.flatMap(({ fix }) => fix?.label ?? []) ?? []);
  if (!checks)
    return (
      <Page>
        <Skeleton count={2} />
      </Page>
    );
  return (
    <Page>
      <Verdict checks={checks} />
      <Card style={styles.list}>
        {checks.map((check, index) => (
          <CheckRow key={check.title} check={check} first={index === 0} />
        ))}
      </Card>
      <TestOfferCard />
      {Platform.OS === 'web' && (
        <Callout
          tone="neutral"
          icon="information-outline"
          text="A browser gets offers only while this page is open. For a phone in your pocket, use the app."
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: 0, gap: 0 },
  row: { alignItems: 'flex-start', gap: 12, paddingHorizontal: SPACE.md, paddingVertical: 12 },
  divided: { borderTopWidth: 1 },
  texts: { flex: 1, gap: SPACE.sm },
  heading: { rowGap: 0 },
  fix: { alignSelf: 'flex-start' },
});
