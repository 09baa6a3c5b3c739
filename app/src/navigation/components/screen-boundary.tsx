import { Component, Suspense, type PropsWithChildren, type ReactNode } from 'react';
import { LoadingState } from '../../components/ui/loading-state';
import { RecoveryScreen } from '../screens/recovery.screen';

/** Shows progress while `children` suspend, and the recovery screen if they throw. */
export class ScreenBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (this.state.hasFailed) return <RecoveryScreen />;
    return <Suspense fallback={<LoadingState />}>{this.props.children}</Suspense>;
  }
}
