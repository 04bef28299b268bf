import type { ReactElement } from 'react';
import { Empty } from '../../components/common/Empty';

export function LeadGone(): ReactElement {
  return (
    <Empty
      icon="account-group-outline"
      title="This lead is no longer yours"
      hint="Operations returned it to the queue, or the link is wrong."
    />
  );
}
