import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorCard } from './ErrorCard';
import { spacing } from '../../theme/layout';

interface RootErrorBoundaryState {
  hasError: boolean;
}

/** Retry mounts the screens again, on the Dashboard. The app model lives above it and keeps importing. */
export class RootErrorBoundary extends Component<PropsWithChildren, RootErrorBoundaryState> {
  override state: RootErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RootErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.screen}>
        <Translation>
          {(t) => (
            <ErrorCard
              title={t('errors.crashTitle')}
              body={t('errors.crashBody')}
              onRetry={() => this.setState({ hasError: false })}
            />
          )}
        </Translation>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
});
