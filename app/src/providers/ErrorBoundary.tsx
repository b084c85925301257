import { Component, type ReactNode } from 'react';

import { FailureView } from '../components/FailureView';

/** Catches a rendering error. The store lives above it, so trying again reopens Home with all data. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureView kind="crashed" onRetry={() => this.setState({ hasError: false })} />;
  }
}
