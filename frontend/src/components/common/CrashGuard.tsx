import { Component, type ReactNode } from 'react';
import { Empty } from './Empty';

/** Keeps one screen's fault from taking down the app, and with it the next offer. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const action = { label: 'Retry', onPress: () => this.setState({ crashed: false }) };
    return (
      <Empty
        icon="alert-circle-outline"
        title="This screen ran into a problem"
        hint="Offers still reach you."
        action={action}
      />
    );
  }
}
