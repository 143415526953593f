import { Component, type ReactNode } from 'react';
import { Setback } from './Setback';

/** Catches a screen that fails to draw. Its children start afresh, which leads back to the first screen. */
export class CrashNet extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Setback
        title="Something went wrong"
        text="That screen could not be shown. Everything you saved is still here."
        action="Back to teams"
        onAction={() => this.setState({ crashed: false })}
      />
    );
  }
}
