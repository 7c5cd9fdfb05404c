import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shiftPeriod} from '../../domain/periods';
import type {ReopeningExtent} from '../../domain/closing/closing';
import {SheetRows} from '../sheets/OptionSheet';
import {RadioRow} from '../forms/RadioRow';
import {usePeriodFormatter} from './usePeriodFormatter';

interface ReopeningExtentPickerProps {
  closedThroughDate: string;
  extent: ReopeningExtent;
  onSelect: (extent: ReopeningExtent) => void;
}

export function ReopeningExtentPicker({
  closedThroughDate,
  extent,
  onSelect,
}: ReopeningExtentPickerProps) {
  const {t} = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const monthStart = shiftPeriod('month', closedThroughDate, 0);
  return (
    <View role="radiogroup" aria-label={t('closing.reopenExtent')}>
      <SheetRows>
        <RadioRow
          icon="calendar-month-outline"
          title={t('closing.reopenLastMonth')}
          subtitle={formatPeriod(monthStart, closedThroughDate)}
          isSelected={extent === 'last_month'}
          onPress={() => onSelect('last_month')}
        />
        <RadioRow
          icon="calendar-multiple"
          title={t('closing.reopenAll')}
          subtitle={formatPeriod(null, closedThroughDate)}
          isSelected={extent === 'all'}
          onPress={() => onSelect('all')}
        />
      </SheetRows>
    </View>
  );
}
