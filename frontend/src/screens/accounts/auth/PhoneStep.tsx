import { type ReactElement, useState } from 'react';
import { Callout } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { useApiMutation, useApiQuery } from '../../../hooks/useApi';
import { useServerConfig } from '../../../hooks/useServerConfig';
import { SingleFieldForm } from './SingleFieldForm';

export function PhoneStep({
  initial,
  onSent,
}: {
  initial: string;
  onSent(phone: string): void;
}): ReactElement {
  const [typed, setTyped] = useState(initial);
  const sendCode = useApiMutation('POST /auth/otp');
  const sample = useApiQuery('GET /demo/phones', {}, { enabled: useServerConfig()?.demo === true }).data
    ?.agent;
  const send = (phone: string): void =>
    sendCode.mutate({ body: { phone } }, { onSuccess: () => onSent(phone) });
  return (
    <>
      <Card title="Sign in" icon="cellphone">
        <SingleFieldForm
          label="Mobile number"
          hint="We'll text you a six-digit code"
          inputMode="tel"
          autoComplete="tel"
          value={typed}
          onChangeText={setTyped}
          submitLabel="Send code"
          onSubmit={() => send(typed)}
          call={sendCode}
        />
      </Card>
      {sample ? (
        <Callout
          tone="warning"
          icon="flask-outline"
          text={`Demo with sample data. No SMS is sent. The sample agent's number is ${sample}.`}
          action={{ label: 'Use the sample agent', onPress: () => send(sample) }}
        />
      ) : null}
    </>
  );
}
