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
import {RadioRow} from '../forms/RadioRow';
import {FormSheet} from '../sheets/FormSheet';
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
  onConfirm,
  ...sheetProps
}: RepeatSheetProps) {
  const {t} = useTranslation();
  const {formatShortDate, today} = useFormatters();
  const [frequency, setFrequency] = useState<Frequency>('monthly');

  return (
    <FormSheet
      {...sheetProps}
      title={t('repeat.title')}
      action={{
        label: t('repeat.confirm'),
        onPress: () => onConfirm(frequency),
      }}>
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
    </FormSheet>
  );
}
