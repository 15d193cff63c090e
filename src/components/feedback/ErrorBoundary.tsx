import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { i18n } from '@/lib/translations/i18n';

import { PillButton } from '../buttons/PillButton';
import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = { children: ReactNode; onRestart: () => void };

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  handleRestart = (): void => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState glyph="alert-circle-outline" message={i18n.t('crash.message')}>
          <PillButton label={i18n.t('crash.restart')} onPress={this.handleRestart} />
        </EmptyState>
      </View>
    );
  }
}
