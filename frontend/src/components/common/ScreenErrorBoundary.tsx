import { Component, type ReactNode } from 'react';
import { EmptyView } from './EmptyView';

/** Contains a crash to one screen, so that offers still arrive. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const action = { label: 'Retry', onPress: () => this.setState({ crashed: false }) };
    return (
      <EmptyView
        icon="alert-circle-outline"
        title="This screen ran into a problem"
        hint="Offers still reach you."
        action={action}
      />
    );
  }
}
