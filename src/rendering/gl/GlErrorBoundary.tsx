import { Component, type ReactNode } from 'react';

interface GlErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

interface GlErrorBoundaryState {
  hasError: boolean;
}

/** Keeps the screen mounted when GLView throws, as it does in a browser without WebGL. */
export class GlErrorBoundary extends Component<GlErrorBoundaryProps, GlErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): GlErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
