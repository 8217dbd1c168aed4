import { Component } from 'react';
import { Button } from './Button';
import { EmptyState } from './Notice';
import { Screen } from './Screen';

/** Stands in for screens that failed to draw, and offers to build them afresh. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <EmptyState
          icon="alert-circle-outline"
          message="Grid Trace hit a fault of its own. Your snapshots and settings are safe."
        >
          <Button primary label="Try again" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
