import { Component, type ReactNode } from 'react';

import { CrashScreen } from '@/components/feedback/CrashScreen';

type ErrorBoundaryProps = { children: ReactNode; onRestart: () => void };

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  handleRestart = (): void => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    return this.state.hasCrashed ? <CrashScreen onRestart={this.handleRestart} /> : this.props.children;
  }
}
