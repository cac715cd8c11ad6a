import { Component, type ReactNode } from 'react';

interface CrashBoundaryProps {
  children: ReactNode;
  fallback(error: unknown, retry: () => void): ReactNode;
  onCrash(error: unknown): void;
}

// React catches a failed render only in a class.
export class CrashBoundary extends Component<CrashBoundaryProps, { error?: unknown }> {
  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  render() {
    const { error } = this.state;
    return error
      ? this.props.fallback(error, () => this.setState({ error: undefined }))
      : this.props.children;
  }
}
