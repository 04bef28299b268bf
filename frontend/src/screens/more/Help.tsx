import { AGENT_SHARE_PCT, computeCommission, LAKH, rupees, toBasisPoints } from '@rel/domain/rules/money';
import { MAX_DRIVE_MINUTES, MISSES_TO_SWITCH_OFF } from '@rel/domain/rules/queue';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { useApiQuery } from '../../hooks/useApi';
import { useEarningsHidden } from '../../stores/buyerMode';
import { showSnackbar } from '../../stores/snackbar';

const [EXAMPLE_VALUE, EXAMPLE_PCT] = [50 * LAKH, 2];
const EXAMPLE_EARNING = computeCommission(EXAMPLE_VALUE, toBasisPoints(EXAMPLE_PCT));

const TURNS = [
  'Switch Taking leads on, and you join the back of the queue. Each visit is offered to one agent at a time, in turn.',
  `You are skipped, and keep your place, if the site is over ${MAX_DRIVE_MINUTES} minutes' drive away, you have a visit to another project at that time, you hold another offer, or it is outside your offer hours.`,
  `When you accept, decline or let an offer run out, you go to the back. If ${MISSES_TO_SWITCH_OFF} in a row run out, Taking leads is switched off.`,
  'Your turns, on Home, says why a visit passed you by.',
];

const PAY = [
  `You earn ${AGENT_SHARE_PCT}% of the project's commission on a booking. A unit of ${rupees(EXAMPLE_VALUE)} at ${EXAMPLE_PCT}% earns you ${rupees(EXAMPLE_EARNING)}, before tax.`,
  'Mark the lead as booked. Once operations records the signed agreement, raise your invoice under Bookings.',
  'Operations approves the invoice and pays it to the bank account that you raised it with. GST is added if you give a GST number, and tax is withheld once your payouts for the financial year pass the threshold.',
  'Each unpaid booking says whom it waits for. A cancelled booking earns nothing.',
];

const paragraphs = (texts: string[]): ReactElement[] => texts.map((text) => <Text key={text}>{text}</Text>);

function dial(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() => showSnackbar(`No dialler opened. Dial ${phone}`));
}

export default function Help(): ReactElement {
  const platform = useApiQuery('GET /platform', {}, { offline: true });
  const earningsHidden = useEarningsHidden();
  return (
    <Page>
      <Card title="Reach operations" icon="phone">
        <QueryView query={platform} skeleton={<Skeleton count={1} />}>
          {({ operations_phone: phone }) =>
            phone ? (
              <>
                <Text>For a problem with a visit, a booking or a payout.</Text>
                <Button icon="phone" label={`Call ${phone}`} onPress={() => dial(phone)} />
              </>
            ) : (
              <Text tone="neutral">Operations has not given a phone number yet.</Text>
            )
          }
        </QueryView>
      </Card>
      <Card title="How turns work" icon="account-group-outline">
        {paragraphs(TURNS)}
      </Card>
      {!earningsHidden && (
        <Card title="How pay works" icon="currency-inr">
          {paragraphs(PAY)}
        </Card>
      )}
    </Page>
  );
}
