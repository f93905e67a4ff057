import { Component } from 'react';

import { RecoveryScreen } from '../screens/RecoveryScreen';

/** Shows the recovery screen after a rendering error. Restarting mounts `children` afresh. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
