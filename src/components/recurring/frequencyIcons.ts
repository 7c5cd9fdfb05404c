import type {Frequency} from '../../types/api.generated';
import type {IconName} from '../common/Icon';

export const FREQUENCY_ICONS: Record<Frequency, IconName> = {
  weekly: 'calendar-week-outline',
  fortnightly: 'calendar-range-outline',
  monthly: 'calendar-month-outline',
  quarterly: 'calendar-multiple',
  yearly: 'calendar-star-outline',
};
