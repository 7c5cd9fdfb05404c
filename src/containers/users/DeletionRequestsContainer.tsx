import {useState} from 'react';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {DeletionRequestsScreen} from '../../screens/users/DeletionRequestsScreen';
import type {DeletionRequest} from '../../types/api.generated';
import {
  useCompleteDeletionRequestMutation,
  useListDeletionRequestsQuery,
} from '../../store/users/usersApi';
import {DeleteAccountSheet} from './DeleteAccountSheet';

export function DeletionRequestsContainer({
  navigation,
}: AppRouteProps<'DeletionRequests'>) {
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
        <DeleteAccountSheet
          userId={requestToComplete.user_id}
          name={requestToComplete.display_name}
          sendRequest={() => completeRequest(requestToComplete.id).unwrap()}
          onDismiss={() => setRequestToComplete(null)}
        />
      )}
    </>
  );
}
