import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import type {ImportAnswers, ImportFile} from '../../types/api.generated';
import {IconCircle} from '../common/IconCircle';
import {TextLink} from '../common/TextLink';
import {Notice} from '../feedback/Notice';
import {ListGroup} from '../layout/ListGroup';
import {LIST_ROW_ICON_SIZE, ListRow} from '../layout/ListRow';
import {BottomSheet} from '../sheets/BottomSheet';
import {OptionSheet, SheetRows} from '../sheets/OptionSheet';

/** The number of rows after the current header that are offered in its place. */
const LATER_HEADER_OPTION_COUNT = 20;

interface FileCardProps {
  file: ImportFile;
  onAnswer: (answers: ImportAnswers) => void;
  onReplaceFile: () => void;
}

/** Describes the file, and changes its sheet or its header row. */
export function FileCard({file, onAnswer, onReplaceFile}: FileCardProps) {
  const {t} = useTranslation();
  const {tints} = useAppTheme();
  const {locale} = useFormatters();
  const [openMenu, setOpenMenu] = useState<'file' | 'sheet' | 'header' | null>(
    null,
  );
  const closeMenu = () => setOpenMenu(null);
  const sheetName = file.sheet_names[file.sheet_index];
  const sheetCount = file.sheet_names.length;
  const headerRowNumber = file.header_row_number ?? 0;
  const rows = t('importFile.rowCount', {count: file.row_count, locale});
  const describeHeaderRow = (number: number) =>
    number === 0 ? t('importFile.noHeaderRow') : t('importFile.row', {number});

  function submitAnswers(answers: ImportAnswers) {
    closeMenu();
    onAnswer(answers);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={
            <IconCircle
              icon="file-table-outline"
              tint={tints.green}
              size={LIST_ROW_ICON_SIZE}
            />
          }
          title={file.name}
          subtitle={
            sheetName === undefined
              ? rows
              : t('importFile.sheetAndRows', {sheet: sheetName, rows})
          }
          trailing={
            <TextLink
              label={t('importFile.change')}
              onPress={() => setOpenMenu('file')}
            />
          }
        />
      </ListGroup>
      {sheetCount > 1 && (
        <Notice
          tone="info"
          icon="table-multiple"
          title={t('importFile.oneOfSheets', {sheetCount})}
          detail={t('importFile.oneOfSheetsDetail')}
          onPress={() => setOpenMenu('sheet')}
        />
      )}
      {openMenu === 'file' && (
        <BottomSheet title={file.name} onDismiss={closeMenu}>
          <SheetRows>
            {sheetCount > 1 && (
              <ListRow
                icon="table-multiple"
                title={t('importFile.sheet')}
                value={sheetName}
                onPress={() => setOpenMenu('sheet')}
              />
            )}
            <ListRow
              icon="table-row"
              title={t('importFile.headerRow')}
              value={describeHeaderRow(headerRowNumber)}
              onPress={() => setOpenMenu('header')}
            />
            <ListRow
              icon="file-replace-outline"
              title={t('importFile.otherFile')}
              onPress={() => {
                closeMenu();
                onReplaceFile();
              }}
            />
          </SheetRows>
        </BottomSheet>
      )}
      {openMenu === 'sheet' && (
        <OptionSheet
          title={t('importFile.sheet')}
          options={file.sheet_names.map((title, index) => ({
            value: String(index),
            title,
          }))}
          selectedValue={String(file.sheet_index)}
          onSelect={value => submitAnswers({sheet_index: Number(value)})}
          onDismiss={closeMenu}
        />
      )}
      {openMenu === 'header' && (
        <OptionSheet
          title={t('importFile.headerRow')}
          options={Array.from(
            {length: headerRowNumber + LATER_HEADER_OPTION_COUNT + 1},
            (_, number) => ({
              value: String(number),
              title: describeHeaderRow(number),
            }),
          )}
          selectedValue={String(headerRowNumber)}
          onSelect={value => submitAnswers({header_row_number: Number(value)})}
          onDismiss={closeMenu}
        />
      )}
    </>
  );
}
