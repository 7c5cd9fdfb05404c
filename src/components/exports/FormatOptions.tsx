import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ExportFormat} from '../../types/api.generated';
import type {IconName} from '../common/Icon';
import {SheetRows} from '../sheets/OptionSheet';
import {RadioRow} from '../forms/RadioRow';

const FORMATS: {format: ExportFormat; icon: IconName}[] = [
  {format: 'xlsx', icon: 'file-table-outline'},
  {format: 'csv', icon: 'file-delimited-outline'},
  {format: 'zip', icon: 'zip-box-outline'},
];

interface FormatOptionsProps {
  selectedFormat: ExportFormat;
  onSelect: (format: ExportFormat) => void;
}

export function FormatOptions({selectedFormat, onSelect}: FormatOptionsProps) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('exporting.format')}>
      <SheetRows>
        {FORMATS.map(({format, icon}) => (
          <RadioRow
            key={format}
            isSelected={format === selectedFormat}
            icon={icon}
            title={t(`exporting.formats.${format}.title`)}
            subtitle={t(`exporting.formats.${format}.subtitle`)}
            onPress={() => onSelect(format)}
          />
        ))}
      </SheetRows>
    </View>
  );
}
