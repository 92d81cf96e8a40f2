import { Component } from 'react';

/** Renders `Fallback` after a render error. Its `onRestart` prop mounts the children again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRestart={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
