import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {
  findCorrectionConflict,
  toChangedFields,
  type CorrectionOriginal,
} from '../../domain/corrections/correction';
import {createLocalFailure, isReplayFailure} from '../../domain/failure';
import type {AppNavigation} from '../../navigation/routes';
import {useCorrectTransactionMutation} from '../../store/corrections/correctionsApi';
import type {FieldChange} from '../../types/api.generated';
import {useTransactionDetail} from '../transactionDetail/useTransactionDetail';
import {useIsOnline} from '../useIsOnline';
import {useSubmission} from '../useSubmission';

/** Sends the correction of `original`, then shows the replacement, whose `client_id` is `clientId`. */
export function useCorrectionSubmission(
  original: CorrectionOriginal,
  clientId: string,
) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const isOnline = useIsOnline();
  const [correctTransaction, {data: response}] =
    useCorrectTransactionMutation();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const {data: latestOriginal = original} = useTransactionDetail(original);
  // After a lost response, the original's link shows that the correction was saved.
  const replacement = response ?? latestOriginal.replaced_by;
  const isOwnReplacement = replacement?.client_id === clientId;
  // The form stays open to report that the replacement may lack the latest edits.
  const replayFailure = isReplayFailure(failure) ? failure : null;
  const savedId =
    isOwnReplacement && !isSubmitting && !replayFailure ? replacement.id : null;
  const conflict = isOwnReplacement
    ? replayFailure
    : findCorrectionConflict(latestOriginal);

  // An effect runs after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (savedId) {
      showSuccessToast(t('corrections.done'));
      navigation.popTo('TransactionDetail', {id: savedId, client_id: clientId});
    }
  }, [navigation, savedId, clientId, t]);

  function submitCorrection(changes: FieldChange[], reason: string) {
    submitRequest(() =>
      correctTransaction({
        ...toChangedFields(changes),
        id: original.id,
        client_id: clientId,
        expected_version: original.version,
        reason,
      }).unwrap(),
    );
  }

  return {
    submitCorrection,
    isSubmitting,
    isSaved: savedId !== null,
    /** The reason why no correction can be sent now. */
    blocker:
      conflict ?? (isOnline ? null : createLocalFailure('network_error')),
    failure,
  };
}
