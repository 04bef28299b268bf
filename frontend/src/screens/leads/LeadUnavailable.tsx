import type { ReactElement } from 'react';
import { EmptyView } from '../../components/common/EmptyView';

export function LeadUnavailable(): ReactElement {
  return (
    <EmptyView
      icon="account-group-outline"
      title="This lead is no longer yours"
      hint="You or operations returned it to the queue, or the link is wrong."
    />
  );
}
