import { type ReactElement, useState } from 'react';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { Welcome } from './Welcome';

export function SignIn(): ReactElement {
  const [step, setStep] = useState({ phone: '', codeSent: false });
  return (
    <Welcome
      title="Real Estate Lead"
      subtitle="Qualified site visits, offered to agents in turn. Joining is free."
    >
      {step.codeSent ? (
        <CodeStep phone={step.phone} onChangeNumber={() => setStep({ ...step, codeSent: false })} />
      ) : (
        <PhoneStep initial={step.phone} onSent={(phone) => setStep({ phone, codeSent: true })} />
      )}
    </Welcome>
  );
}
