import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with a recovery screen after a render error. Recovery mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    // An error in the first render would otherwise stay behind the splash screen.
    SplashScreen.hide();
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollView contentContainerClassName="grow py-12">
        <EmptyState
          title="Something went wrong"
          message="Your plans and unsent changes are still on this phone. Reload to carry on."
          sceneNames={['teaTerraces', 'tombsMoonlight', 'hillsideVillage']}
          action={{
            label: 'Reload',
            icon: 'refresh',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScrollView>
    );
  }
}
