import type {IconName} from '../common/Icon';
import {ListRow} from '../layout/ListRow';
import {BottomSheet} from './BottomSheet';
import {SheetRows} from './OptionSheet';

export interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called before the `onPress` of an item. */
  onDismiss: () => void;
}

export function MenuSheet({title, items, onDismiss}: MenuSheetProps) {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <SheetRows>
        {items.map(item => (
          <ListRow
            key={item.title}
            {...item}
            trailing={null}
            onPress={() => {
              onDismiss();
              item.onPress();
            }}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
