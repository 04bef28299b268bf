import { useSubmission } from '@rel/domain/client/forms';
import { phoneEntry } from '@rel/domain/schemas/agent';
import type { ReactElement } from 'react';
import { Action } from '../../components/common/Action';
import { Callout, FailureCard } from '../../components/common/Callout';
import { Field } from '../../components/common/Field';
import { Panel } from '../../components/common/Panel';
import { useAction, useReply } from '../../hooks/useApi';
import { useInstallation } from '../../hooks/useInstallation';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function PhoneStep({ phone, onSent }: { phone: string; onSent(phone: string): void }): ReactElement {
  const form = useSchemaForm(phoneEntry, { phone });
  const sendCode = useAction('POST /auth/otp');
  const { submit, busy, failure } = useSubmission(form, (body) =>
    sendCode.mutateAsync({ body }).then(() => onSent(body.phone)),
  );
  const sample = useReply('GET /demo/phones', {}, { enabled: useInstallation()?.demo === true }).data?.agent;
  return (
    <>
      <Panel title="Sign in" icon="cellphone">
        <Field
          control={form.control}
          name="phone"
          label="Mobile number"
          hint="We'll text you a six-digit code"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={submit}
        />
        <FailureCard failure={failure} onRetry={failure?.passing ? submit : undefined} />
        <Action label="Send code" busy={busy} onPress={submit} />
      </Panel>
      {sample ? (
        <Callout
          tone="warning"
          icon="flask-outline"
          text={`Demo with sample data. No SMS is sent. The sample agent's number is ${sample}.`}
          action={{
            label: 'Use the sample agent',
            onPress: () => (form.setValue('phone', sample), submit()),
          }}
        />
      ) : null}
    </>
  );
}
