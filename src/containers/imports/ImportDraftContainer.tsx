import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showInfoToast} from '../../components/feedback/toast';
import {DiscardSheet} from '../../components/sheets/DiscardSheet';
import {listSkippedGroups} from '../../domain/imports/skippedRows';
import {useImportDraft} from '../../hooks/imports/useImportDraft';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {ImportFileScreen} from '../../screens/imports/ImportFileScreen';
import {ImportResultScreen} from '../../screens/imports/ImportResultScreen';
import {ImportReviewScreen} from '../../screens/imports/ImportReviewScreen';
import {useDiscardImportMutation} from '../../store/imports/importsApi';
import type {SkipReason} from '../../types/api.generated';
import {SkippedRowsContainer} from './SkippedRowsContainer';

/** The steps of one import. Going back, also by gesture, returns to the previous step. */
export function ImportDraftContainer({
  navigation,
  route,
}: AppRouteProps<'ImportDraft'>) {
  const {t} = useTranslation();
  const draft = useImportDraft(route.params.preview);
  const {data: categories = []} = useOfflineQuery('categories');
  const {data: paymentMethods = []} = useOfflineQuery('paymentMethods');
  const [discardImport] = useDiscardImportMutation();
  const [isReviewing, setIsReviewing] = useState(false);
  const [openReason, setOpenReason] = useState<SkipReason | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const {preview} = draft;
  const hasAnswers = preview !== route.params.preview;
  const goBack = () => navigation.goBack();

  const openGroup = listSkippedGroups(preview).find(
    group => group.reason === openReason,
  );
  if (openReason !== null && openGroup === undefined) {
    // The user has included the group's last row.
    setOpenReason(null);
  }

  function discardAndLeave(action: NavigationAction) {
    // If this request fails, the server erases the file after a day.
    void discardImport(preview.id);
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  usePreventRemove(!draft.isCommitted, ({data: {action}}) => {
    if (draft.isCommitting) {
      showInfoToast(t('imports.continuing'), t('imports.continuingDetail'));
      navigation.dispatch(action);
    } else if (openGroup) {
      setOpenReason(null);
    } else if (isReviewing) {
      setIsReviewing(false);
    } else if (hasAnswers) {
      setBlockedAction(action);
    } else {
      discardAndLeave(action);
    }
  });

  if (draft.isCommitted) {
    return <ImportResultScreen preview={preview} onClose={goBack} />;
  }
  if (openGroup) {
    return (
      <SkippedRowsContainer draft={draft} group={openGroup} onBack={goBack} />
    );
  }
  if (isReviewing) {
    return (
      <ImportReviewScreen
        draft={draft}
        categories={categories}
        paymentMethods={paymentMethods}
        onOpenRows={setOpenReason}
        onBack={goBack}
      />
    );
  }
  return (
    <>
      <ImportFileScreen
        draft={draft}
        paymentMethods={paymentMethods}
        onContinue={() => setIsReviewing(true)}
        onClose={goBack}
      />
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => discardAndLeave(blockedAction)}
          onKeepEditing={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
