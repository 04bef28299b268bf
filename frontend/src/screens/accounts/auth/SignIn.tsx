import { type ReactElement, useState } from 'react';
import { Callout } from '../../../components/common/Callout';
import { PrivacyButton } from '../../../components/PrivacyButton';
import { APP_LINK, openInstalledApp } from '../../../services/appLink';
import { useSuspension } from '../../../stores/session';
import { AuthLayout } from './AuthLayout';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

export function SignIn(): ReactElement {
  const [step, setStep] = useState({ phone: '', codeSent: false });
  const suspension = useSuspension(({ message }) => message);
  return (
    <AuthLayout
      title="Real Estate Lead"
      subtitle="Qualified site visits, offered to agents in turn. Joining is free."
    >
      {APP_LINK && (
        <Callout
          tone="primary"
          icon="bell-ring-outline"
          text="Your offer is in the app. If you don't have the app on this phone, sign in here."
          action={{ label: 'Open the app', onPress: openInstalledApp }}
        />
      )}
      {suspension && !step.codeSent && <Callout tone="error" icon="cancel" text={suspension} />}
      {step.codeSent ? (
        <CodeStep phone={step.phone} onChangeNumber={() => setStep({ ...step, codeSent: false })} />
      ) : (
        <PhoneStep initial={step.phone} onSent={(phone) => setStep({ phone, codeSent: true })} />
      )}
      <PrivacyButton />
    </AuthLayout>
  );
}
