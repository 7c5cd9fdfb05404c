import {useState} from 'react';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {ImportsScreen} from '../../screens/imports/ImportsScreen';
import {useListImportsQuery} from '../../store/imports/importsApi';
import type {ImportKind, ImportRecord} from '../../types/api.generated';
import {KindCardContainer} from './KindCardContainer';
import {UndoImportSheet} from './UndoImportSheet';

const IMPORT_KINDS: ImportKind[] = ['transactions', 'students'];

export function ImportsContainer({navigation}: AppRouteProps<'Imports'>) {
  const importsQuery = useListImportsQuery();
  const query = useOnlineQueryState(importsQuery, importsQuery.data);
  const [recordToUndo, setRecordToUndo] = useState<ImportRecord | null>(null);
  return (
    <>
      <ImportsScreen
        query={query}
        kindCards={IMPORT_KINDS.map(kind => (
          <KindCardContainer
            key={kind}
            kind={kind}
            onUploaded={preview =>
              navigation.navigate('ImportDraft', {preview})
            }
          />
        ))}
        onUndo={setRecordToUndo}
        onBack={() => navigation.goBack()}
      />
      {recordToUndo && (
        <UndoImportSheet
          record={recordToUndo}
          onDismiss={() => setRecordToUndo(null)}
        />
      )}
    </>
  );
}
