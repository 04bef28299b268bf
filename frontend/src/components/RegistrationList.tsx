import type { ClientRegistration } from '@rel/domain/api/buyers';
import { formatIstDay } from '@rel/domain/rules/ist';
import { REGISTRATION_STATUS, validityLabel } from '@rel/domain/rules/registrations';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../hooks/useApi';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useRegistrations } from '../hooks/useLeads';
import { ErrorCard } from './common/Callout';
import { Card } from './common/Card';
import { LoadEarlierButton } from './common/LoadEarlierButton';
import { Pill } from './common/Pill';
import { Row } from './common/Row';
import { Text } from './common/Text';

function describeState(registration: ClientRegistration, now: number): string {
  const { state, valid_until, lead_stage, expected_visit } = registration;
  if (state === 'pending') return `Waiting for operations · Visit: ${formatIstDay(expected_visit, now)}`;
  if (state === 'rejected_duplicate') return 'This client is already registered for this project';
  if (state === 'expired' || !valid_until) return 'You can register this client again';
  if (lead_stage === 'booked') return 'This client has booked';
  return validityLabel(valid_until, now);
}

function RegistrationCard({
  registration,
  now,
}: {
  registration: ClientRegistration;
  now: number;
}): ReactElement {
  const { buyer_name, buyer_phone, project, state, lead_id, regulator_agent_id } = registration;
  const navigation = useAppNavigation();
  return (
    <Card onPress={lead_id ? () => navigation.navigate('LeadDetail', { id: lead_id }) : undefined}>
      <Row spread>
        <Text variant="titleMedium" bold style={styles.name}>
          {buyer_name}
        </Text>
        <Pill {...REGISTRATION_STATUS[state]} />
      </Row>
      <Text tone="neutral">
        {project.name} · {buyer_phone}
      </Text>
      <Text>{describeState(registration, now)}</Text>
      {regulator_agent_id && (
        <Text variant="bodySmall" tone="neutral">
          Under RERA agent number {regulator_agent_id}
        </Text>
      )}
    </Card>
  );
}

function ListHeading({ text }: { text: string }): ReactElement {
  return (
    <Text variant="titleSmall" tone="neutral" role="heading" aria-level={2}>
      {text}
    </Text>
  );
}

/** The newest few registrations, so that the open leads below them stay in reach. */
export function RegistrationList({ q }: { q: string }): ReactElement {
  const registrations = useRegistrations(q);
  const now = useNow();
  const listed = registrations.items.length > 0;
  return (
    <>
      {listed && <ListHeading text="Registrations" />}
      {registrations.items.map((registration) => (
        <RegistrationCard key={registration.id} registration={registration} now={now} />
      ))}
      <ErrorCard failure={registrations.error} onRetry={registrations.refetch} />
      <LoadEarlierButton pages={registrations} what="registrations" />
      {listed && <ListHeading text="Open leads" />}
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
