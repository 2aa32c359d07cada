import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

type ErrorBoundaryProps = { onBack?: () => void; children: ReactNode };

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { onBack, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <View className="flex-1 bg-page">
        <EmptyState
          icon="error"
          tone="red"
          title="Something went wrong"
          message="This screen could not be shown. Your drafts and unsent work are safe."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => this.setState({ hasError: false }) }}
        >
          {onBack && <Button label="Go back" variant="ghost" onPress={onBack} />}
        </EmptyState>
      </View>
    );
  }
}
