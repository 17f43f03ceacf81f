import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../services/crashReporting/reportError';
import { EmptyState } from './EmptyState';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <StatusBar style="dark" />
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </>
  );
}

/** Reports an error thrown while rendering, and offers to render again. */
export class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    reportError(this.props.crashReporter, error, 'errorBoundary');
  }

  render() {
    return this.state.hasError ? (
      <CrashMessage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
