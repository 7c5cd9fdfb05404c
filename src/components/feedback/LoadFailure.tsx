import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import {EmptyState} from './EmptyState';

interface LoadFailureProps {
  /** Null if no request was sent because the device is offline. */
  failure: ApiFailure | null;
  /** The message of the offline state. */
  offlineMessage: string;
  onRetry: () => Promise<unknown>;
}

/** The offline and error states of content that could not be loaded. */
export function LoadFailure({
  failure,
  offlineMessage,
  onRetry,
}: LoadFailureProps) {
  const {t} = useTranslation();
  const [isRetrying, startRetry] = useTransition();
  const action = {
    label: t('common.tryAgain'),
    isLoading: isRetrying,
    onPress: () =>
      startRetry(async () => {
        await onRetry();
      }),
  };
  return failure === null || failure.code === 'network_error' ? (
    <EmptyState
      icon="cloud-off-outline"
      title={t('common.needsConnection')}
      message={offlineMessage}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={t(`failures.${failure.code}`)}
      action={action}
    />
  );
}
