import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

interface ArchiveRowContainerProps {
  label: string;
  /** The name of the category or payment method. */
  name: string;
  archiveItem: (submissionId: string) => Promise<unknown>;
}

export function ArchiveRowContainer({
  label,
  name,
  archiveItem,
}: ArchiveRowContainerProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title={label}
          subtitle={t('archive.hint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <ConfirmRequestSheet
          icon="archive-outline"
          title={t('archive.title', {name})}
          message={t('archive.message')}
          confirmLabel={t('archive.confirm')}
          sendRequest={archiveItem}
          successMessage={t('archive.archived', {name})}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
