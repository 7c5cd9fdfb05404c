import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {DeletionRequestsScreen} from '../../screens/users/DeletionRequestsScreen';
import type {DeletionRequest} from '../../types/api.generated';
import {
  useCompleteDeletionRequestMutation,
  useListDeletionRequestsQuery,
} from '../../store/users/usersApi';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

export function DeletionRequestsContainer({
  navigation,
}: AppRouteProps<'DeletionRequests'>) {
  const {t} = useTranslation();
  const result = useListDeletionRequestsQuery();
  const query = useOnlineQueryState(result, result.data);
  const [completeRequest] = useCompleteDeletionRequestMutation();
  const [requestToComplete, setRequestToComplete] =
    useState<DeletionRequest | null>(null);

  return (
    <>
      <DeletionRequestsScreen
        query={query}
        onComplete={setRequestToComplete}
        onBack={() => navigation.goBack()}
      />
      {requestToComplete && (
        <ConfirmRequestSheet
          icon="account-remove-outline"
          title={t('deletionRequests.completeTitle', {
            name: requestToComplete.display_name,
          })}
          message={t('deletionRequests.completeMessage')}
          confirmLabel={t('deletionRequests.complete')}
          isDestructive
          sendRequest={() => completeRequest(requestToComplete.id).unwrap()}
          successMessage={t('deletionRequests.completed')}
          onDismiss={() => setRequestToComplete(null)}
        />
      )}
    </>
  );
}
