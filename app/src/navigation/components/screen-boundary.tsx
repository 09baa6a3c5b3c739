import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from '../screens/recovery.screen';

/** Shows the recovery screen if `children` throw. */
export class ScreenBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
