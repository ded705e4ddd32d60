import { Component, type PropsWithChildren } from 'react';

/** Keeps an exception in the map view from replacing the directory and the turn list with the error screen. */
export class MapErrorBoundary extends Component<PropsWithChildren<{ onError: () => void }>, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
