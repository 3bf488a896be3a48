import {Component, type ReactNode} from 'react';
import {CrashMessage} from './CrashMessage';

interface ErrorBoundaryProps {
  onError(): void;
  children: ReactNode;
}

/** Replaces the app after a render error. Restart mounts `children` afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasError ? (
      <CrashMessage onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
