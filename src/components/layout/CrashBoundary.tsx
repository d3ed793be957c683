import { Component, type ReactNode } from 'react';

interface CrashBoundaryProps {
  /** `remountChildren` clears the error. */
  renderFallback(remountChildren: () => void): ReactNode;
  children: ReactNode;
}

export default class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed
      ? this.props.renderFallback(() => this.setState({ hasFailed: false }))
      : this.props.children;
  }
}
