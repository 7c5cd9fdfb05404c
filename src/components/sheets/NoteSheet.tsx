import {useEffect, useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import {Button} from '../common/Button';
import {BottomSheet} from './BottomSheet';
import {FailureNotice} from '../feedback/Notice';
import {DiscardSheet} from './DiscardSheet';
import {FormTextField} from '../forms/FormTextField';
import {ButtonRow} from '../layout/ButtonRow';

const MAX_NOTE_LENGTH = 500;

export interface NoteSheetProps {
  title: string;
  /** The summary above the note field. */
  children: ReactNode;
  noteLabel: string;
  notePlaceholder: string;
  /** Makes the note required. */
  blankNoteError?: string;
  /** Fills the note while it is empty. */
  initialNote?: string;
  /** Renders another sheet in this one's place, and keeps the note meanwhile. */
  renderReplacement?: (requestDismissal: () => void) => ReactNode;
  confirmLabel: string;
  isDestructive: boolean;
  failure: ApiFailure | null;
  isSubmitting: boolean;
  /** `note` is trimmed, and undefined if blank. */
  onConfirm: (note: string | undefined) => void;
  onDismiss: () => void;
}

/** Confirms an admin's decision, with a note for the transaction's history. */
export function NoteSheet({
  title,
  children,
  noteLabel,
  notePlaceholder,
  blankNoteError,
  initialNote = '',
  renderReplacement,
  confirmLabel,
  isDestructive,
  failure,
  isSubmitting,
  onConfirm,
  onDismiss,
}: NoteSheetProps) {
  const {t} = useTranslation();
  const {control, getValues, setValue, handleSubmit} = useForm({
    defaultValues: {note: initialNote},
  });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const getNote = () => getValues('note').trim() || undefined;

  useEffect(() => {
    if (getValues('note') === '') {
      setValue('note', initialNote);
    }
  }, [getValues, setValue, initialNote]);

  function requestDismissal() {
    if (isSubmitting) {
      return;
    }
    const note = getNote();
    if (note === undefined || note === initialNote) {
      onDismiss();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardSheet
        onDiscard={onDismiss}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  if (renderReplacement) {
    return renderReplacement(requestDismissal);
  }
  return (
    <BottomSheet
      title={title}
      onDismiss={requestDismissal}
      footer={
        <>
          <FailureNotice failure={failure} />
          <ButtonRow>
            <Button
              label={t('common.cancel')}
              variant="outlined"
              isDisabled={isSubmitting}
              onPress={requestDismissal}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'filled'}
              isLoading={isSubmitting}
              isDisabled={failure?.conflict !== undefined}
              onPress={() => void handleSubmit(() => onConfirm(getNote()))()}
            />
          </ButtonRow>
        </>
      }>
      {children}
      <FormTextField
        control={control}
        name="note"
        rules={{validate: note => note.trim() !== '' || blankNoteError}}
        label={noteLabel}
        placeholder={notePlaceholder}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}
