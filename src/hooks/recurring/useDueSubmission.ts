import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {createLocalFailure} from '../../domain/failure';
import {
  buildItems,
  isSameOccurrence,
  type DueRow,
} from '../../domain/recurring/dueRows';
import {useResolveOccurrencesMutation} from '../../store/recurring/recurringApi';
import type {Occurrence, ResolvedOccurrence} from '../../types/api.generated';
import {useIsOnline} from '../useIsOnline';
import type {QueryState} from '../useQueryState';
import {useSubmission} from '../useSubmission';

/** Saves and skips `rows`, then goes back unless there is something more to show. */
export function useDueSubmission(
  {data: occurrences, refetch}: QueryState<Occurrence[]>,
  rows: DueRow[],
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [resolveOccurrences, {originalArgs: lastRequest}] =
    useResolveOccurrencesMutation();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const [alreadyResolved, setAlreadyResolved] = useState<
    (Occurrence & ResolvedOccurrence)[]
  >([]);
  const [isClosing, setIsClosing] = useState(false);
  const [initialOccurrences, setInitialOccurrences] = useState(occurrences);
  if (occurrences && !initialOccurrences) {
    setInitialOccurrences(occurrences);
  }

  // An effect runs after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (isClosing && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  async function resolveRows(submissionId: string) {
    const request = {items: buildItems(rows), submissionId};
    const {resolved, already_resolved} =
      await resolveOccurrences(request).unwrap();
    await refetch();
    if (resolved.length > 0) {
      const count = resolved.filter(item => item.transaction_id).length;
      showSuccessToast(t('dueNow.done', {count}));
    }
    setInitialOccurrences(undefined);
    setAlreadyResolved(
      rows.flatMap(({occurrence}) =>
        already_resolved
          .filter(item => isSameOccurrence(item, occurrence))
          .map(item => ({...occurrence, ...item})),
      ),
    );
    setIsClosing(
      already_resolved.length === 0 && rows.length === occurrences?.length,
    );
  }

  // After a lost response, a refetch shows that the request was applied.
  const isLastRequestUnresolved = lastRequest?.items.some(item =>
    rows.some(row => isSameOccurrence(item, row.occurrence)),
  );
  const requestFailure = isLastRequestUnresolved ? failure : null;
  return {
    isClosing,
    screenProps: {
      alreadyResolved,
      hasListChanged:
        !isSubmitting && !isEqual(occurrences, initialOccurrences),
      failure: isOnline ? requestFailure : createLocalFailure('network_error'),
      isSubmitting,
      onSubmit: () => submitRequest(resolveRows),
    },
  };
}
