import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ExportFormat} from '../../services/apiTypes.generated';
import {useAppTheme} from '../../styles/theme';
import {Icon, type IconName} from '../common/Icon';
import {SheetRows} from '../feedback/OptionSheet';
import {ListRow} from '../layout/ListRow';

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
  const {colors} = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('exporting.format')}>
      <SheetRows>
        {FORMATS.map(({format, icon}) => (
          <ListRow
            key={format}
            role="radio"
            aria-checked={format === selectedFormat}
            icon={icon}
            title={t(`exporting.formats.${format}.title`)}
            subtitle={t(`exporting.formats.${format}.subtitle`)}
            trailing={
              format === selectedFormat ? (
                <Icon name="radiobox-marked" color={colors.primary} size={24} />
              ) : (
                <Icon
                  name="radiobox-blank"
                  color={colors.outlineStrong}
                  size={24}
                />
              )
            }
            onPress={() => onSelect(format)}
          />
        ))}
      </SheetRows>
    </View>
  );
}
