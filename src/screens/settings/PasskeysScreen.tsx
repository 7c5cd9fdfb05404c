import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {Footnote} from '../../components/common/Footnote';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import type {Passkey} from '../../types/api.generated';

interface PasskeysScreenProps {
  query: QueryState<Passkey[]>;
  isSupported: boolean;
  onAdd: () => void;
  onRemove: (passkey: Passkey) => void;
  onBack: () => void;
}

export function PasskeysScreen({
  query,
  isSupported,
  onAdd,
  onRemove,
  onBack,
}: PasskeysScreenProps) {
  const {t} = useTranslation();
  const footer = isSupported ? (
    <Button label={t('passkeys.add')} icon="key-plus" onPress={onAdd} />
  ) : (
    <Notice
      tone="neutral"
      icon="information-outline"
      title={t('passkeys.unsupported')}
    />
  );

  return (
    <QueryScreen
      title={t('passkeys.title')}
      query={query}
      offlineMessage={t('passkeys.offline')}
      skeletonRowCount={2}
      footer={footer}
      onBack={onBack}>
      {passkeys =>
        passkeys.length === 0 ? (
          <EmptyState
            icon="key-outline"
            title={t('passkeys.emptyTitle')}
            message={t('passkeys.explanation')}
          />
        ) : (
          <>
            <ListGroup>
              {passkeys.map(passkey => (
                <PasskeyRow
                  key={passkey.id}
                  passkey={passkey}
                  onRemove={() => onRemove(passkey)}
                />
              ))}
            </ListGroup>
            <Footnote text={t('passkeys.explanation')} />
          </>
        )
      }
    </QueryScreen>
  );
}

interface PasskeyRowProps {
  passkey: Passkey;
  onRemove: () => void;
}

function PasskeyRow({passkey, onRemove}: PasskeyRowProps) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {name, created_at: createdAt, last_used_at: lastUsedAt} = passkey;
  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={
        lastUsedAt
          ? t('passkeys.lastUsedAt', {time: formatTimestamp(lastUsedAt)})
          : t('passkeys.addedAt', {time: formatTimestamp(createdAt)})
      }
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t('passkeys.removeLabel', {name})}
          onPress={onRemove}
        />
      }
    />
  );
}
