import { Component, type PropsWithChildren, type ReactNode } from 'react';

/** Passes an error of `children` to `onError`, so that it does not unmount `OverlayHost`. */
export class LayerBoundary extends Component<
  PropsWithChildren<{ onError: (error: Error) => void }>,
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
