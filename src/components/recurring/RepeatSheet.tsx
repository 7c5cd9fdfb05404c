import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import {
  countElapsedDueDates,
  FREQUENCIES,
  getDueDate,
} from '../../domain/recurring/schedule';
import {useFormatters} from '../../i18n/formatters';
import type {Frequency} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {FailureNotice} from '../feedback/Notice';
import {RadioRow} from '../forms/RadioRow';
import {ButtonRow} from '../layout/ButtonRow';
import {BottomSheet} from '../sheets/BottomSheet';
import {SheetRows} from '../sheets/OptionSheet';
import {FREQUENCY_ICONS} from './frequencyIcons';

interface RepeatSheetProps {
  startDate: string;
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onConfirm: (frequency: Frequency) => void;
  onDismiss: () => void;
}

export function RepeatSheet({
  startDate,
  failure,
  isSubmitting,
  onConfirm,
  onDismiss,
}: RepeatSheetProps) {
  const {t} = useTranslation();
  const {formatShortDate, today} = useFormatters();
  const [frequency, setFrequency] = useState<Frequency>('monthly');

  function dismissWhenIdle() {
    if (!isSubmitting) {
      onDismiss();
    }
  }

  return (
    <BottomSheet
      title={t('repeat.title')}
      onDismiss={dismissWhenIdle}
      footer={
        <>
          <FailureNotice failure={failure} />
          <ButtonRow>
            <Button
              label={t('common.cancel')}
              variant="outlined"
              isDisabled={isSubmitting}
              onPress={onDismiss}
            />
            <Button
              label={t('repeat.confirm')}
              isLoading={isSubmitting}
              onPress={() => onConfirm(frequency)}
            />
          </ButtonRow>
        </>
      }>
      <AppText color="onSurfaceVariant">
        {t('repeat.hint', {
          count: countElapsedDueDates(frequency, startDate, today),
        })}
      </AppText>
      <SheetRows>
        {FREQUENCIES.map(option => (
          <RadioRow
            key={option}
            icon={FREQUENCY_ICONS[option]}
            title={t(`frequencies.${option}`)}
            subtitle={t('recurring.next', {
              date: formatShortDate(getDueDate(option, startDate, 1)),
            })}
            isSelected={option === frequency}
            onPress={() => setFrequency(option)}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
