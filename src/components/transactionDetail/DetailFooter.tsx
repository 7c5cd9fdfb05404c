import {useTranslation} from 'react-i18next';
import type {DetailAction} from '../../domain/transactionDetail/detailActions';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {Button} from '../common/Button';
import {Notice} from '../feedback/Notice';
import {ButtonRow} from '../layout/ButtonRow';
import {ScreenFooter} from '../layout/ScreenFooter';
import {ACTION_APPEARANCES, isDestructiveAction} from './actionAppearance';

interface DetailFooterProps {
  actions: DetailAction[];
  isOnline: boolean;
  isPeriodClosed: boolean;
  onAction: (action: DetailAction) => void;
}

export function DetailFooter({
  actions,
  isOnline,
  isPeriodClosed,
  onAction,
}: DetailFooterProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactLayout();
  if (actions.length === 0) {
    return null;
  }
  const needsConnection = actions.includes('approve') && !isOnline;
  return (
    <ScreenFooter>
      {needsConnection ? (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          title={t('common.needsConnection')}
          detail={t('transactionDetail.reviewOffline')}
        />
      ) : (
        <ButtonRow>
          {actions.map(action => (
            <Button
              key={action}
              label={t(`transactionDetail.actions.${action}`)}
              variant={ACTION_APPEARANCES[action].variant}
              icon={
                isCompact || isDestructiveAction(action) || action === 'done'
                  ? undefined
                  : ACTION_APPEARANCES[action].icon
              }
              isDisabled={action === 'save' && isPeriodClosed}
              onPress={() => onAction(action)}
            />
          ))}
        </ButtonRow>
      )}
    </ScreenFooter>
  );
}
