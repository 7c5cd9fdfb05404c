import type {DetailAction} from '../../domain/transactionDetail/detailActions';
import type {IconName} from '../common/Icon';

interface ActionAppearance {
  icon: IconName;
  variant: 'filled' | 'outlined' | 'dangerOutlined';
}

export const ACTION_APPEARANCES: Record<DetailAction, ActionAppearance> = {
  approve: {icon: 'check', variant: 'filled'},
  reject: {icon: 'close', variant: 'dangerOutlined'},
  submit: {icon: 'send-outline', variant: 'filled'},
  save: {icon: 'check', variant: 'filled'},
  edit: {icon: 'pencil-outline', variant: 'outlined'},
  fix: {icon: 'pencil-outline', variant: 'filled'},
  retry: {icon: 'refresh', variant: 'filled'},
  withdraw: {icon: 'undo-variant', variant: 'outlined'},
  add_again: {icon: 'content-duplicate', variant: 'outlined'},
  repeat: {icon: 'calendar-sync-outline', variant: 'outlined'},
  correct: {icon: 'file-replace-outline', variant: 'outlined'},
  add_another: {icon: 'plus', variant: 'outlined'},
  done: {icon: 'check', variant: 'filled'},
  delete: {icon: 'trash-can-outline', variant: 'dangerOutlined'},
  discard: {icon: 'trash-can-outline', variant: 'dangerOutlined'},
  discard_changes: {icon: 'pencil-off-outline', variant: 'dangerOutlined'},
};

export function isDestructiveAction(action: DetailAction): boolean {
  return ACTION_APPEARANCES[action].variant === 'dangerOutlined';
}
