import {useTranslation} from 'react-i18next';
import type {DetailAction} from '../../domain/transactionDetail/detailActions';
import {BottomSheet} from '../sheets/BottomSheet';
import {SheetRows} from '../sheets/OptionSheet';
import {ListRow} from '../layout/ListRow';
import {ACTION_APPEARANCES, isDestructiveAction} from './actionAppearance';

interface ActionMenuSheetProps {
  actions: DetailAction[];
  onSelect: (action: DetailAction) => void;
  onDismiss: () => void;
}

export function ActionMenuSheet({
  actions,
  onSelect,
  onDismiss,
}: ActionMenuSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('transactionDetail.moreActions')}
      onDismiss={onDismiss}>
      <SheetRows>
        {actions.map(action => (
          <ListRow
            key={action}
            title={t(`transactionDetail.actions.${action}`)}
            icon={ACTION_APPEARANCES[action].icon}
            isDestructive={isDestructiveAction(action)}
            trailing={null}
            onPress={() => onSelect(action)}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
