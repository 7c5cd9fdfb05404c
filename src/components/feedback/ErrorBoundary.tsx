import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Logger} from '../../platform/logger';
import {Screen} from '../layout/Screen';
import {EmptyState} from './EmptyState';

function CrashMessage({onRestart}: {onRestart: () => void}) {
  const {t} = useTranslation();
  return (
    <Screen statusBarColor="background">
      <EmptyState
        icon="music-note-off-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </Screen>
  );
}

/** Replaces a tree that failed to render, and mounts it again from its first screen on request. */
export class ErrorBoundary extends Component<
  {children: ReactNode; logger: Logger},
  {hasError: boolean}
> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: Error) {
    this.props.logger.logError('Rendering failed', error);
  }

  override render() {
    return this.state.hasError ? (
      <CrashMessage onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
