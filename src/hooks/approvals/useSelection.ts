import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {interceptBackButton} from '../../components/feedback/interceptBackButton';
import {showErrorToast} from '../../components/feedback/toast';
import {
  addToSelection,
  MAX_SELECTION_SIZE,
  toggleInSelection,
  type Selection,
} from '../../domain/approvals/selection';
import type {PendingTransaction} from '../../types/api.generated';

const EMPTY_SELECTION: Selection = new Map();

/** The state of selection mode. Outside it, `selection` is null and `creatorId` undefined. */
export function useSelection() {
  const {t} = useTranslation();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [creatorId, setCreatorId] = useState<string>();
  // Depending on this rather than on `selection` keeps `toggleSelected` stable below the limit.
  const fullSelection =
    selection?.size === MAX_SELECTION_SIZE ? selection : null;

  const toggleSelected = useCallback(
    (transaction: PendingTransaction) => {
      if (fullSelection && !fullSelection.has(transaction.id)) {
        showErrorToast(
          t('bulkReview.limitTitle', {count: MAX_SELECTION_SIZE}),
          t('bulkReview.limitDetail'),
        );
      } else {
        setSelection(current =>
          toggleInSelection(current ?? EMPTY_SELECTION, transaction),
        );
      }
    },
    [fullSelection, t],
  );

  const endSelection = useCallback(() => {
    setSelection(null);
    setCreatorId(undefined);
  }, []);

  const isSelecting = selection !== null;
  useFocusEffect(
    useCallback(
      () => (isSelecting ? interceptBackButton(endSelection) : undefined),
      [isSelecting, endSelection],
    ),
  );

  return {
    selection,
    creatorId,
    setCreatorId,
    toggleSelected,
    endSelection,
    startSelection: () => setSelection(EMPTY_SELECTION),
    /** Does nothing once selection mode has ended. */
    addTransactions: (transactions: PendingTransaction[]) =>
      setSelection(current => current && addToSelection(current, transactions)),
  };
}
