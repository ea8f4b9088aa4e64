import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { CenteredPage } from '../layout/CenteredPage';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): React.ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <CenteredPage>
        <EmptyState
          icon={CircleAlert}
          title="Something went wrong"
          message="Your visits are safe. Let’s start again from the beginning."
          action={{
            label: 'Start again',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </CenteredPage>
    );
  }
}
