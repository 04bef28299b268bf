import type { Reply } from '@rel/domain/api/contract';
import { useSubmission } from '@rel/domain/client/forms';
import { onboardingSchema } from '@rel/domain/schemas/agent';
import { type ReactElement, useEffect } from 'react';
import { AreasPicker } from '../../components/AreasPicker';
import { BankFields } from '../../components/BankFields';
import { Action } from '../../components/common/Action';
import { FailureCard } from '../../components/common/Callout';
import { OneOf } from '../../components/common/Choice';
import { Field } from '../../components/common/Field';
import { Loaded } from '../../components/common/Loaded';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignOut } from '../../hooks/useSignOut';
import { finishOnboarding } from '../../services/session';
import { Welcome } from './Welcome';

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
  const create = useApiMutation('POST /me', ['GET /auth/session']);
  const { submit, busy, failure } = useSubmission(form, (body) =>
    create.mutateAsync({ body }).then(({ id }) => finishOnboarding(id)),
  );
  const { control } = form;
  const [city, areas] = form.watch(['city', 'areas']);
  return (
    <>
      <Panel title="About you" icon="account-outline">
        <Field control={control} name="name" label="Full name" autoComplete="name" autoCapitalize="words" />
        <Field
          control={control}
          name="agency_name"
          label="Agency name (optional)"
          hint="Nothing is shared with an agency until operations approves it"
        />
        <Words tone="neutral">City</Words>
        <OneOf
          label="City"
          options={names}
          value={city}
          onChange={(chosen) => form.setValue('city', chosen)}
        />
      </Panel>
      <Panel title="For your payouts" icon="bank-outline">
        <Field control={control} name="pan" label="PAN" autoCapitalize="characters" autoCorrect={false} />
        <BankFields control={control} />
      </Panel>
      <Panel title="Preferred areas" icon="map-marker-outline">
        <Words tone="neutral">These narrow your project searches. Offers depend on where you are.</Words>
        <AreasPicker city={city} value={areas} onChange={(chosen) => form.setValue('areas', chosen)} />
      </Panel>
      <FailureCard failure={failure} onRetry={failure?.retryable ? submit : undefined} />
      <Action label="Save and continue" busy={busy} onPress={submit} />
    </>
  );
}

export default function Onboarding(): ReactElement {
  const installation = useApiQuery('GET /config');
  const { signOut, busy } = useSignOut();
  // The record may exist already: its reply was lost, or another device made it.
  const agentId = useApiQuery('GET /auth/session', {}, { staleTime: 0 }).data?.agent_id;
  useEffect(() => {
    if (agentId) finishOnboarding(agentId);
  }, [agentId]);
  return (
    <Welcome title="Set up your account" subtitle="You need no RERA registration of your own.">
      <Loaded query={installation}>{({ cities }) => <Details cities={cities} />}</Loaded>
      <Action mode="text" label="Use another number" busy={busy} onPress={signOut} />
    </Welcome>
  );
}
