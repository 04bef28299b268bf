import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OfflinePill } from '../components/common/OfflinePill';
import { SignIn } from '../screens/accounts/auth/SignIn';
import { queryClient } from '../services/queryClient';
import { useSession } from '../stores/session';
import { AgentApp } from './AgentApp';
import { lazyScreen } from './lazyScreen';

const Onboarding = lazyScreen('Onboarding');

export function Root(): ReactElement | null {
  const { phase, agentId } = useSession();
  if (phase === 'restoring') return null;
  if (phase === 'agent') return <AgentApp key={agentId} agentId={agentId} />;
  return (
    <QueryClientProvider client={queryClient}>
      <OfflinePill>{phase === 'onboarding' ? <Onboarding /> : <SignIn />}</OfflinePill>
    </QueryClientProvider>
  );
}
