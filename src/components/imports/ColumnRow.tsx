import {t} from 'i18next';
import {findColumn, getColumnLetters} from '../../domain/imports/columns';
import type {ImportDraft} from '../../hooks/imports/useImportDraft';
import type {ImportColumn, ImportField} from '../../types/api.generated';
import {ChoiceRow} from './ChoiceRow';
import {FIELD_ICONS} from './importIcons';

const SAMPLE_COUNT = 2;

export function buildColumnOption({index, name, samples}: ImportColumn) {
  return {
    value: String(index),
    title: name ?? t('importFile.column', {letters: getColumnLetters(index)}),
    subtitle:
      samples.slice(0, SAMPLE_COUNT).join(', ') || t('importFile.emptyColumn'),
  };
}

export function getColumnSheetTitle(field: ImportField): string {
  return t('importFile.columnFor', {field: t(`importFields.${field}`)});
}

/** Shows and changes the column that `field` is read from. */
export function ColumnRow({
  draft,
  field,
}: {
  draft: ImportDraft;
  field: ImportField;
}) {
  const column = findColumn(draft.preview, field);
  const selectedOption = column && buildColumnOption(column);
  return (
    <ChoiceRow
      icon={FIELD_ICONS[field]}
      title={t(`importFields.${field}`)}
      subtitle={selectedOption?.subtitle}
      valueLabel={selectedOption?.title ?? t('importFile.chooseColumn')}
      sheetTitle={getColumnSheetTitle(field)}
      options={[
        ...draft.preview.file.columns.map(buildColumnOption),
        {value: undefined, title: t('importFile.noColumn')},
      ]}
      selectedValue={selectedOption?.value}
      onSelect={value =>
        draft.submitAnswers({
          columns: {[field]: value === undefined ? null : Number(value)},
        })
      }
    />
  );
}
