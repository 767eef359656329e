import { Component, type ComponentType, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** Shown after a render error. `onRetry` mounts `children` again. */
  fallback: ComponentType<{ onRetry: () => void }>;
  /** The tree whose render errors are caught. */
  children: ReactNode;
}

export default class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
