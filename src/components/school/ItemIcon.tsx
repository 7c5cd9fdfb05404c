import {useAppTheme} from '../../styles/theme';
import type {Category, PaymentMethod} from '../../types/api.generated';
import {IconCircle} from '../common/IconCircle';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {CategoryAvatar} from '../transactions/CategoryAvatar';
import {getPaymentMethodIcon} from '../transactions/paymentMethodIcon';

export type SchoolListItem = Category | PaymentMethod;

export function ItemIcon({item}: {item: SchoolListItem}) {
  const {tints} = useAppTheme();
  return 'icon' in item ? (
    <CategoryAvatar
      category={{icon: item.icon, color: item.archived ? 'gray' : item.color}}
      size={LIST_ROW_ICON_SIZE}
    />
  ) : (
    <IconCircle
      icon={getPaymentMethodIcon(item.name)}
      size={LIST_ROW_ICON_SIZE}
      tint={item.archived ? tints.gray : tints.indigo}
    />
  );
}
