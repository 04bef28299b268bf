import type { Reply } from '@rel/domain/api/contract';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Callout, ErrorCard } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { useApiMutation } from '../../../hooks/useApi';
import { useDemoCode } from '../../../hooks/useDemoCode';
import { beginSession } from '../../../services/session';
import { showSnackbar } from '../../../stores/snackbar';
import { SingleFieldForm } from './SingleFieldForm';

function enter(signIn: Reply<'POST /auth/verify'>): void {
  if (!signIn.staff) beginSession(signIn);
}

export function CodeStep({ phone, onChangeNumber }: { phone: string; onChangeNumber(): void }): ReactElement {
  const [code, setCode] = useState('');
  const verify = useApiMutation('POST /auth/verify');
  const resend = useApiMutation('POST /auth/otp');
  const demoNote = useDemoCode(phone);

  function sendAgain(): void {
    setCode('');
    verify.reset();
    resend.mutate({ body: { phone } }, { onSuccess: () => showSnackbar('A new code is on its way') });
  }

  return (
    <>
      <Card title="Enter your code" icon="message-lock-outline">
        <SingleFieldForm
          label="Code"
          hint={`Sent to ${phone}`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          value={code}
          onChangeText={setCode}
          submitLabel="Sign in"
          onSubmit={() => verify.mutate({ body: { phone, code } }, { onSuccess: enter })}
          call={verify}
        />
        <ErrorCard failure={resend.error} />
        {verify.data?.staff && (
          <Callout
            tone="error"
            icon="alert-circle-outline"
            text="This is a staff number. Staff sign in to the console, at /ops"
          />
        )}
        <Row spread wrap>
          <Button mode="text" label="Change number" onPress={onChangeNumber} />
          <Button mode="text" label="Resend code" busy={resend.isPending} onPress={sendAgain} />
        </Row>
      </Card>
      {demoNote ? <Callout tone="warning" icon="flask-outline" text={demoNote} /> : null}
    </>
  );
}
