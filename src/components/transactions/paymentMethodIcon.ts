import type {IconName} from '../common/Icon';

const ICONS_BY_KEYWORD: {keyword: RegExp; icon: IconName}[] = [
  {keyword: /\bcash\b/i, icon: 'cash-multiple'},
  {keyword: /\bcard\b/i, icon: 'credit-card-outline'},
  {keyword: /\bbank\b/i, icon: 'bank-outline'},
  {keyword: /\bmobile\b/i, icon: 'cellphone-nfc'},
];

/** A payment method has no stored icon, so its name selects one. */
export function getPaymentMethodIcon(name: string): IconName {
  const match = ICONS_BY_KEYWORD.find(({keyword}) => keyword.test(name));
  return match?.icon ?? 'wallet-outline';
}
