import type { Reply } from '@rel/domain/api/contract';
import { useSubmission } from '@rel/domain/client/forms';
import { onboardingSchema } from '@rel/domain/schemas/agent';
import { type ReactElement, useEffect } from 'react';
import { AreasPicker } from '../../../components/AreasPicker';
import { BankFields } from '../../../components/BankFields';
import { Button } from '../../../components/common/Button';
import { ErrorCard } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { RadioChips } from '../../../components/common/Chip';
import { ControlledField } from '../../../components/common/ControlledField';
import { QueryView } from '../../../components/common/QueryView';
import { Text } from '../../../components/common/Text';
import { useApiMutation, useApiQuery } from '../../../hooks/useApi';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSignOut } from '../../../hooks/useSignOut';
import { finishOnboarding } from '../../../services/session';
import { AuthLayout } from './AuthLayout';

function Details({ cities }: Pick<Reply<'GET /config'>, 'cities'>): ReactElement {
  const names = cities.map(({ name }) => name);
  const form = useSchemaForm(onboardingSchema, {
    name: '',
    city: names[0],
    agency_name: '',
    pan: '',
    bank_ifsc: '',
    bank_account: '',
    areas: [],
  });
  const create = useApiMutation('POST /me');
  const { submit, busy, failure } = useSubmission(form, (body) =>
    create.mutateAsync({ body }).then(({ id }) => finishOnboarding(id)),
  );
  const { control } = form;
  const [city, areas] = form.watch(['city', 'areas']);
  return (
    <>
      <Card title="About you" icon="account-outline">
        <ControlledField
          control={control}
          name="name"
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <ControlledField
          control={control}
          name="agency_name"
          label="Agency name (optional)"
          hint="Nothing is shared with an agency until operations approves it"
        />
        <Text tone="neutral">City</Text>
        <RadioChips
          label="City"
          options={names}
          value={city}
          onChange={(chosen) => form.setValue('city', chosen)}
        />
      </Card>
      <Card title="For your payouts" icon="bank-outline">
        <ControlledField
          control={control}
          name="pan"
          label="PAN"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <BankFields control={control} />
      </Card>
      <Card title="Preferred areas" icon="map-marker-outline">
        <Text tone="neutral">These narrow your project searches. Offers depend on where you are.</Text>
        <AreasPicker city={city} value={areas} onChange={(chosen) => form.setValue('areas', chosen)} />
      </Card>
      <ErrorCard failure={failure} onRetry={failure?.retryable ? submit : undefined} />
      <Button label="Save and continue" busy={busy} onPress={submit} />
    </>
  );
}

export default function Onboarding(): ReactElement {
  const config = useApiQuery('GET /config');
  const { signOut, busy } = useSignOut();
  // The record may exist already: its reply was lost, or another device made it.
  const agentId = useApiQuery('GET /auth/session', {}, { staleTime: 0 }).data?.agent_id;
  useEffect(() => {
    if (agentId) finishOnboarding(agentId);
  }, [agentId]);
  return (
    <AuthLayout title="Set up your account" subtitle="You need no RERA registration of your own.">
      <QueryView query={config}>{({ cities }) => <Details cities={cities} />}</QueryView>
      <Button mode="text" label="Use another number" busy={busy} onPress={signOut} />
    </AuthLayout>
  );
}
