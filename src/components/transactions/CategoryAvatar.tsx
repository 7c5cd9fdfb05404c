import type {Category, CategoryIcon} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';

export const CATEGORY_ICONS: Record<CategoryIcon, IconName> = {
  music_note: 'music-note',
  person_add: 'account-plus-outline',
  guitar: 'guitar-acoustic',
  ticket: 'ticket-outline',
  cash: 'cash-multiple',
  building: 'home-city-outline',
  payroll: 'account-cash-outline',
  megaphone: 'bullhorn-outline',
  bolt: 'flash-outline',
  piano: 'piano',
  wrench: 'wrench-outline',
  book: 'book-music-outline',
  dots: 'dots-horizontal',
  violin: 'violin',
  microphone: 'microphone-variant',
  gift: 'gift-outline',
  certificate: 'certificate-outline',
  car: 'car-outline',
  food: 'silverware-fork-knife',
  laptop: 'laptop',
  shield: 'shield-check-outline',
  broom: 'broom',
  bank: 'bank-outline',
  phone: 'phone-outline',
};

interface CategoryAvatarProps {
  /** Undefined while the categories are loading. */
  category: Pick<Category, 'icon' | 'color'> | undefined;
  size?: number;
}

export function CategoryAvatar({category, size}: CategoryAvatarProps) {
  const {tints} = useAppTheme();
  return (
    <IconCircle
      icon={CATEGORY_ICONS[category?.icon ?? 'dots']}
      tint={tints[category?.color ?? 'gray']}
      size={size}
    />
  );
}
