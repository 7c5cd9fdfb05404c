import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listQuestions} from '../../domain/imports/questions';
import type {ImportDraft} from '../../hooks/imports/useImportDraft';
import type {ImportDirection, ImportField} from '../../types/api.generated';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {BottomSheet} from '../sheets/BottomSheet';
import {OptionSheet, SheetRows} from '../sheets/OptionSheet';
import {ChoiceRow} from './ChoiceRow';
import {buildColumnOption, ColumnRow, getColumnSheetTitle} from './ColumnRow';
import {FIELD_ICONS} from './importIcons';

const DIRECTIONS: ImportDirection[] = ['sign', 'income', 'expense'];

export function ColumnSection({draft}: {draft: ImportDraft}) {
  const {t} = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const {preview} = draft;
  const usedFields = preview.fields.filter(
    field => field.column_index !== null,
  );
  const direction = preview.entries?.direction;
  const hasDirectionQuestion = listQuestions(preview).some(
    ({code}) => code === 'direction',
  );
  return (
    <Section title={t('importFile.columns')}>
      <ListGroup>
        {usedFields.map(({field}) => (
          <ColumnRow key={field} draft={draft} field={field} />
        ))}
        {direction && !hasDirectionQuestion && (
          <ChoiceRow
            icon={FIELD_ICONS.type}
            title={t('importFields.type')}
            valueLabel={t(`importQuestions.options.${direction}`)}
            sheetTitle={t('importQuestions.direction')}
            options={DIRECTIONS.map(value => ({
              value,
              title: t(`importQuestions.options.${value}`),
            }))}
            selectedValue={direction}
            onSelect={value => draft.submitAnswers({direction: value})}
          />
        )}
        <ListRow
          icon="plus"
          title={t('importFile.addColumn')}
          onPress={() => setIsAdding(true)}
        />
      </ListGroup>
      {isAdding && (
        <AddColumnSheet draft={draft} onDismiss={() => setIsAdding(false)} />
      )}
    </Section>
  );
}

/** Asks for an unused field, and then for its column. */
function AddColumnSheet({
  draft,
  onDismiss,
}: {
  draft: ImportDraft;
  onDismiss: () => void;
}) {
  const {t} = useTranslation();
  const [selectedField, setSelectedField] = useState<ImportField | null>(null);
  const {fields, file} = draft.preview;
  if (selectedField === null) {
    const unusedFields = fields.filter(field => field.column_index === null);
    return (
      <BottomSheet title={t('importFile.addColumnTitle')} onDismiss={onDismiss}>
        <SheetRows>
          {unusedFields.map(({field}) => (
            <ListRow
              key={field}
              icon={FIELD_ICONS[field]}
              title={t(`importFields.${field}`)}
              onPress={() => setSelectedField(field)}
            />
          ))}
        </SheetRows>
      </BottomSheet>
    );
  }
  return (
    <OptionSheet<string | undefined>
      title={getColumnSheetTitle(selectedField)}
      options={file.columns.map(buildColumnOption)}
      selectedValue={undefined}
      onSelect={value => {
        onDismiss();
        draft.submitAnswers({columns: {[selectedField]: Number(value)}});
      }}
      onDismiss={onDismiss}
    />
  );
}
