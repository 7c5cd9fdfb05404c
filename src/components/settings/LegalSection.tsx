import {useTranslation} from 'react-i18next';
import type {LegalDocument} from '../../navigation/routes';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';

export interface LegalSectionActions {
  onOpenLegalDocument: (document: LegalDocument) => void;
  onContactSupport: () => void;
  onRequestDeletion: () => void;
  onCancelDeletion: () => void;
}

export function LegalSection({
  isDeletionRequested,
  onOpenLegalDocument,
  onContactSupport,
  onRequestDeletion,
  onCancelDeletion,
}: LegalSectionActions & {isDeletionRequested: boolean}) {
  const {t} = useTranslation();
  return (
    <Section title={t('settings.sections.legal')}>
      <ListGroup>
        <ListRow
          icon="shield-outline"
          title={t('legal.privacy')}
          onPress={() => onOpenLegalDocument('privacy')}
        />
        <ListRow
          icon="file-document-outline"
          title={t('legal.terms')}
          onPress={() => onOpenLegalDocument('terms')}
        />
        <ListRow
          icon="lifebuoy"
          title={t('support.title')}
          onPress={onContactSupport}
        />
        {isDeletionRequested ? (
          <ListRow
            icon="account-check-outline"
            title={t('accountDeletion.cancel')}
            onPress={onCancelDeletion}
          />
        ) : (
          <ListRow
            icon="account-remove-outline"
            title={t('accountDeletion.request')}
            isDestructive
            onPress={onRequestDeletion}
          />
        )}
      </ListGroup>
    </Section>
  );
}
