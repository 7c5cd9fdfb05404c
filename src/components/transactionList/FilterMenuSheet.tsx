import {useTranslation} from 'react-i18next';
import type {FilterName} from '../../domain/transactionList/filterNames';
import type {IconName} from '../common/Icon';
import {ListRow} from '../layout/ListRow';
import {BottomSheet} from '../sheets/BottomSheet';
import {SheetRows} from '../sheets/OptionSheet';

/** A filter whose value is chosen in a sheet. */
export type SheetName = Exclude<FilterName, 'currency'>;

const FILTER_ICONS: Record<SheetName, IconName> = {
  dates: 'calendar-month-outline',
  category: 'shape-outline',
  type: 'swap-vertical',
  status: 'progress-check',
  payment_method: 'credit-card-outline',
  created_by: 'account-outline',
};

interface FilterMenuSheetProps {
  filters: {name: SheetName; valueLabel: string | undefined}[];
  onSelect: (name: SheetName) => void;
  onDismiss: () => void;
}

/** Lists every filter with its value, including those whose chips are scrolled out of view. */
export function FilterMenuSheet({
  filters,
  onSelect,
  onDismiss,
}: FilterMenuSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('filters.all')} onDismiss={onDismiss}>
      <SheetRows>
        {filters.map(({name, valueLabel}) => (
          <ListRow
            key={name}
            icon={FILTER_ICONS[name]}
            title={t(`filters.names.${name}`)}
            subtitle={valueLabel ?? t(`filters.any.${name}`)}
            onPress={() => onSelect(name)}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
