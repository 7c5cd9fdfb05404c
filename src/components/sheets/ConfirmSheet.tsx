import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import {useAppTheme} from '../../styles/theme';
import {Button} from '../common/Button';
import type {IconName} from '../common/Icon';
import {Introduction} from '../common/Introduction';
import {BottomSheet} from './BottomSheet';
import {FailureNotice} from '../feedback/Notice';

interface ConfirmSheetProps {
  icon: IconName;
  title: string;
  /** The description of the action's effect. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** A conflict disables the confirmation, because what the sheet describes is out of date. */
  failure?: ApiFailure | null;
  /** Replaces the Cancel button. */
  secondaryAction?: {label: string; onPress: () => void};
  children?: ReactNode;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive,
  isLoading,
  failure = null,
  secondaryAction,
  children,
  onConfirm,
  onDismiss,
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const cancelAction = {label: t('common.cancel'), onPress: onDismiss};

  // The sheet stays open during its request, so that it can show `failure`.
  function dismissWhenIdle() {
    if (!isLoading) {
      onDismiss();
    }
  }

  return (
    <BottomSheet
      title={title}
      introduction={
        <Introduction
          icon={icon}
          tint={isDestructive ? tones.danger : undefined}
          title={title}
          message={message}
        />
      }
      onDismiss={dismissWhenIdle}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isLoading={isLoading}
            isDisabled={failure?.conflict !== undefined}
            onPress={onConfirm}
          />
          <Button
            variant="outlined"
            isDisabled={isLoading}
            {...(secondaryAction ?? cancelAction)}
          />
        </>
      }>
      {children}
    </BottomSheet>
  );
}
