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
import type {ApiFailure} from '../../domain/failure';
import type {PendingTransaction} from '../../types/api.generated';
import {useErrorReporter} from '../useErrorReporter';
import {useFilteredQueue} from './useFilteredQueue';

interface SelectionState {
  isSelecting: boolean;
  selection: Selection;
  /** Identifies the `selectAll` call whose pages are loading. */
  loadId: symbol | null;
  /** The transactions that the user has toggled since that call, which it must not change. */
  toggledIds: string[];
}

const IDLE_STATE: SelectionState = {
  isSelecting: false,
  selection: new Map(),
  loadId: null,
  toggledIds: [],
};

function completeLoad(
  state: SelectionState,
  oldest: PendingTransaction[],
): SelectionState {
  const additions = oldest
    .slice(0, MAX_SELECTION_SIZE)
    .filter(({id}) => !state.toggledIds.includes(id));
  return {
    ...state,
    selection: addToSelection(state.selection, additions),
    loadId: null,
  };
}

/** The approval queue and its selection mode. Outside that, `selection` is null. */
export function useSelection() {
  const {t} = useTranslation();
  const reportError = useErrorReporter('selectAll');
  const [state, setState] = useState(IDLE_STATE);
  const [selectAllFailure, setSelectAllFailure] = useState<ApiFailure | null>(
    null,
  );
  const {isSelecting, selection} = state;
  const {currentSelection, loadOldest, setCreatorId, ...queueProps} =
    useFilteredQueue(selection);
  if (currentSelection.size < selection.size) {
    setState({...state, selection: currentSelection});
  }

  // Depending on this rather than on `selection` keeps `toggleSelected` stable below the limit.
  const fullSelection =
    selection.size === MAX_SELECTION_SIZE ? selection : null;
  const toggleSelected = useCallback(
    (transaction: PendingTransaction) => {
      if (fullSelection && !fullSelection.has(transaction.id)) {
        showErrorToast(
          t('bulkReview.limitTitle', {count: MAX_SELECTION_SIZE}),
          t('bulkReview.limitDetail'),
        );
      } else {
        setState(current => ({
          ...current,
          isSelecting: true,
          selection: toggleInSelection(current.selection, transaction),
          toggledIds: [...current.toggledIds, transaction.id],
        }));
      }
    },
    [fullSelection, t],
  );

  async function selectAll() {
    const loadId = Symbol();
    setSelectAllFailure(null);
    // The loaded rows are selected at once, at the versions on screen.
    setState({
      isSelecting,
      selection: addToSelection(selection, queueProps.query.data ?? []),
      loadId,
      toggledIds: [],
    });
    const oldest = await loadOldest(MAX_SELECTION_SIZE).catch(
      (error: unknown) => {
        setSelectAllFailure(reportError(error));
        return [];
      },
    );
    setState(current =>
      current.loadId === loadId ? completeLoad(current, oldest) : current,
    );
  }

  const endSelection = useCallback(() => {
    setState(IDLE_STATE);
    setCreatorId(undefined);
  }, [setCreatorId]);

  useFocusEffect(
    useCallback(
      () => (isSelecting ? interceptBackButton(endSelection) : undefined),
      [isSelecting, endSelection],
    ),
  );

  return {
    ...queueProps,
    selection: isSelecting ? selection : null,
    isSelectingAll: state.loadId !== null,
    selectAllFailure,
    actions: {
      setCreatorId,
      toggleSelected,
      selectAll,
      endSelection,
      startSelection: () => setState({...IDLE_STATE, isSelecting: true}),
    },
  };
}
