import {t} from 'i18next';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {OptionFilterName} from '../../domain/transactionList/filterNames';
import type {
  Category,
  TransactionStatus,
  User,
} from '../../types/api.generated';
import type {Tone} from '../../styles/colors';
import {useAppTheme} from '../../styles/theme';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import type {SheetOption} from '../sheets/OptionSheet';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {getPaymentMethodIcon} from '../transactions/paymentMethodIcon';
import {CategoryAvatar} from '../transactions/CategoryAvatar';
import {STATUS_TONES} from '../transactions/StatusBadge';
import {InitialsAvatar} from '../common/InitialsAvatar';

export type FilterOptions = Record<OptionFilterName, SheetOption<string>[]>;

const STATUS_OPTIONS: {status: TransactionStatus; icon: IconName}[] = [
  {status: 'draft', icon: 'pencil-outline'},
  {status: 'pending', icon: 'clock-outline'},
  {status: 'approved', icon: 'check'},
  {status: 'rejected', icon: 'close'},
  {status: 'deleted', icon: 'trash-can-outline'},
];

const TYPE_OPTIONS = [
  {type: 'income', icon: 'arrow-bottom-left', tone: 'success'},
  {type: 'expense', icon: 'arrow-top-right', tone: 'danger'},
] as const;

function ToneIcon({icon, tone}: {icon: IconName; tone: Tone}) {
  const {tones} = useAppTheme();
  return (
    <IconCircle icon={icon} tint={tones[tone]} size={LIST_ROW_ICON_SIZE} />
  );
}

function buildCategoryOption(category: Category): SheetOption<string> {
  const typeName = t(`types.${category.type}`);
  return {
    value: category.id,
    title: category.name,
    subtitle: category.archived
      ? `${typeName} · ${t('filters.archived')}`
      : typeName,
    leading: <CategoryAvatar category={category} size={LIST_ROW_ICON_SIZE} />,
  };
}

/** Includes archived and deactivated values, because old transactions still have them. */
export function buildFilterOptions(
  {categoriesById, paymentMethodsById}: RowContext,
  users: User[] = [],
): FilterOptions {
  return {
    category: [...categoriesById.values()].map(buildCategoryOption),
    type: TYPE_OPTIONS.map(({type, icon, tone}) => ({
      value: type,
      title: t(`types.${type}`),
      leading: <ToneIcon icon={icon} tone={tone} />,
    })),
    status: STATUS_OPTIONS.map(({status, icon}) => ({
      value: status,
      title: t(`statuses.${status}`),
      leading: <ToneIcon icon={icon} tone={STATUS_TONES[status]} />,
    })),
    payment_method: [...paymentMethodsById.values()].map(method => ({
      value: method.id,
      title: method.name,
      subtitle: method.archived ? t('filters.archived') : undefined,
      icon: getPaymentMethodIcon(method.name),
    })),
    created_by: users.map(user => ({
      value: user.id,
      title: user.display_name,
      subtitle: user.active
        ? t(`roles.${user.role}`)
        : t('filters.deactivated'),
      leading: <InitialsAvatar name={user.display_name} />,
    })),
  };
}
