import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {RestoreButton} from './RestoreButton';

interface ArchivableItem {
  id: string;
  name: string;
  archived: boolean;
}

export interface ArchivableListActions<Item> {
  onEdit: (item: Item) => void;
  onRestore: (item: Item) => Promise<unknown>;
}

interface ArchivableListProps<Item> extends ArchivableListActions<Item> {
  items: Item[];
  /** The link beside the heading of the unarchived items. */
  link?: ComponentProps<typeof Section>['link'];
  renderIcon: (item: Item) => ReactNode;
}

/** Lists the active `items`, then the archived ones. */
export function ArchivableList<Item extends ArchivableItem>({
  items,
  link,
  renderIcon,
  onEdit,
  onRestore,
}: ArchivableListProps<Item>) {
  const {t} = useTranslation();
  const activeItems = items.filter(item => !item.archived);
  const archivedItems = items.filter(item => item.archived);
  return (
    <>
      <Section title={t('archive.inUse')} link={link}>
        <ListGroup>
          {activeItems.map(item => (
            <ListRow
              key={item.id}
              leading={renderIcon(item)}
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
                leading={renderIcon(item)}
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
