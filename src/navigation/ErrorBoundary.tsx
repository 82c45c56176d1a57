import { Component, type ReactNode } from 'react';

import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';
import { resetAfterCrash } from '../stores/sessionStore';
import { reportCrash } from '../stores/crashReporting';

type State = { hasError: false } | { hasError: true; error: unknown };

/** Reports a failed render and offers to start again from Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(error: unknown): State {
    return { hasError: true, error };
  }

  override componentDidCatch(error: unknown): void {
    void reportCrash(error, 'render');
  }

  private readonly restartApp = (): void => {
    resetAfterCrash();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState error={this.state.error} onRetry={this.restartApp} />
      </Screen>
    );
  }
}
