import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shiftPeriod} from '../../domain/periods';
import type {ReopenScope} from '../../domain/closing/closing';
import {SheetRows} from '../sheets/OptionSheet';
import {RadioRow} from '../forms/RadioRow';
import {usePeriodFormatter} from './usePeriodFormatter';

interface ReopenScopePickerProps {
  closedThroughDate: string;
  scope: ReopenScope;
  onSelect: (scope: ReopenScope) => void;
}

export function ReopenScopePicker({
  closedThroughDate,
  scope,
  onSelect,
}: ReopenScopePickerProps) {
  const {t} = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const monthStart = shiftPeriod('month', closedThroughDate, 0);
  return (
    <View role="radiogroup" aria-label={t('closing.reopenScope')}>
      <SheetRows>
        <RadioRow
          icon="calendar-month-outline"
          title={t('closing.reopenLastMonth')}
          subtitle={formatPeriod(monthStart, closedThroughDate)}
          isSelected={scope === 'last_month'}
          onPress={() => onSelect('last_month')}
        />
        <RadioRow
          icon="calendar-multiple"
          title={t('closing.reopenAll')}
          subtitle={formatPeriod(null, closedThroughDate)}
          isSelected={scope === 'all'}
          onPress={() => onSelect('all')}
        />
      </SheetRows>
    </View>
  );
}
