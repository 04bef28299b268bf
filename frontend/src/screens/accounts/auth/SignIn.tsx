import { type ReactElement, useState } from 'react';
import { AuthLayout } from './AuthLayout';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

export function SignIn(): ReactElement {
  const [step, setStep] = useState({ phone: '', codeSent: false });
  return (
    <AuthLayout
      title="Real Estate Lead"
      subtitle="Qualified site visits, offered to agents in turn. Joining is free."
    >
      {step.codeSent ? (
        <CodeStep phone={step.phone} onChangeNumber={() => setStep({ ...step, codeSent: false })} />
      ) : (
        <PhoneStep initial={step.phone} onSent={(phone) => setStep({ phone, codeSent: true })} />
      )}
    </AuthLayout>
  );
}
