import type { ReactElement } from 'react';
import { setEarningsHidden } from '../stores/buyerMode';
import { EmptyView } from './common/EmptyView';
import { Page } from './common/Page';

/** Stands in for a screen that is all about money while the phone is being shown to a buyer. */
export function EarningsHidden(): ReactElement {
  return (
    <Page>
      <EmptyView
        icon="lock"
        title="Hidden for now"
        hint="Show to buyer is on."
        action={{ label: 'Turn it off', onPress: () => setEarningsHidden(false) }}
      />
    </Page>
  );
}
