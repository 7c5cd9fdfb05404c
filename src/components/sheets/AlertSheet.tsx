import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import {useAppTheme} from '../../styles/theme';
import {Button} from '../common/Button';
import {Introduction} from '../common/Introduction';
import {BottomSheet} from './BottomSheet';

/** A message that is open from its mount until the user dismisses it. */
export function AlertSheet({title, message}: {title: string; message: string}) {
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);
  return (
    isOpen && (
      <BottomSheet
        title={title}
        introduction={
          <Introduction
            icon="alert-circle-outline"
            tint={tones.danger}
            title={title}
            message={message}
          />
        }
        footer={<Button label={t('common.ok')} onPress={closeSheet} />}
        onDismiss={closeSheet}
      />
    )
  );
}

/** Reports the failure of an action that has no form or sheet for a `FailureNotice`. */
export function FailureSheet({failure}: {failure: ApiFailure | null}) {
  const {t} = useTranslation();
  return (
    failure && (
      <AlertSheet
        title={t('common.actionFailed')}
        message={t(`failures.${failure.code}`)}
      />
    )
  );
}
