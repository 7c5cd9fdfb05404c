import {useTranslation} from 'react-i18next';
import type {ReviewDecision} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {NoteSheet, type NoteSheetProps} from '../sheets/NoteSheet';

interface ReviewSheetProps extends Omit<
  NoteSheetProps,
  'noteLabel' | 'notePlaceholder' | 'confirmLabel' | 'isDestructive'
> {
  decision: ReviewDecision;
}

/** Confirms the approval or rejection of the transactions that `children` summarises. */
export function ReviewSheet({
  decision,
  children,
  ...sheetProps
}: ReviewSheetProps) {
  const {t} = useTranslation();
  return (
    <NoteSheet
      {...sheetProps}
      noteLabel={t('review.noteLabel')}
      notePlaceholder={t(`review.${decision}.notePlaceholder`)}
      confirmLabel={t(`review.${decision}.confirm`)}
      isDestructive={decision === 'reject'}>
      {children}
      <AppText variant="caption" color="onSurfaceVariant">
        {t(`review.${decision}.consequence`)}
      </AppText>
    </NoteSheet>
  );
}
