import {useTranslation} from 'react-i18next';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {ItemIcon, type SchoolListItem} from './ItemIcon';
import {RestoreButton} from './RestoreButton';

export interface ArchivableListActions<Item> {
  onEdit: (item: Item) => void;
  onRestore: (item: Item) => Promise<unknown>;
}

interface ArchivableListProps<Item> extends ArchivableListActions<Item> {
  items: Item[];
  onReorder: () => void;
}

/** Lists the active `items`, then the archived ones. */
export function ArchivableList<Item extends SchoolListItem>({
  items,
  onReorder,
  onEdit,
  onRestore,
}: ArchivableListProps<Item>) {
  const {t} = useTranslation();
  const activeItems = items.filter(item => !item.archived);
  const archivedItems = items.filter(item => item.archived);
  const reorderLink = {label: t('ordering.link'), onPress: onReorder};
  return (
    <>
      <Section
        title={t('archive.inUse')}
        link={activeItems.length > 1 ? reorderLink : undefined}>
        <ListGroup>
          {activeItems.map(item => (
            <ListRow
              key={item.id}
              leading={<ItemIcon item={item} />}
              title={item.name}
              aria-label={t('archive.editLabel', {name: item.name})}
              onPress={() => onEdit(item)}
            />
          ))}
        </ListGroup>
      </Section>
      {archivedItems.length > 0 && (
        <Section title={t('archive.section')}>
          <ListGroup>
            {archivedItems.map(item => (
              <ListRow
                key={item.id}
                leading={<ItemIcon item={item} />}
                title={item.name}
                trailing={
                  <RestoreButton
                    name={item.name}
                    onRestore={() => onRestore(item)}
                  />
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
