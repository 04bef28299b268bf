import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OfflinePill } from '../components/common/OfflinePill';
import { SignIn } from '../screens/auth/SignIn';
import { queryCache } from '../services/queryCache';
import { useSession } from '../stores/session';
import { AgentApp } from './AgentApp';
import { deferred } from './deferred';

const Onboarding = deferred('Onboarding');

export function Root(): ReactElement | null {
  const { phase, agentId } = useSession();
  if (phase === 'restoring') return null;
  if (phase === 'agent') return <AgentApp key={agentId} agentId={agentId} />;
  return (
    <QueryClientProvider client={queryCache}>
      <OfflinePill>{phase === 'onboarding' ? <Onboarding /> : <SignIn />}</OfflinePill>
    </QueryClientProvider>
  );
}
