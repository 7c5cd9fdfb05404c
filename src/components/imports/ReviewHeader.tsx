import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDateRange} from '../../i18n/formatDateRange';
import {useFormatters, type Formatters} from '../../i18n/formatters';
import type {ImportPreview} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {LargeFigure} from '../common/LargeFigure';
import {StackHeaderExtension} from '../layout/StackHeader';

function formatPeriod(
  {entries, roster}: ImportPreview,
  formatters: Formatters,
) {
  if (roster) {
    return formatters.formatDate(`${roster.first_month}-01`, 'monthYear');
  }
  return entries?.first_date && entries.last_date
    ? formatDateRange(
        {from: entries.first_date, to: entries.last_date},
        formatters,
      )
    : undefined;
}

export function ReviewHeader({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const count = preview.row_count;
  return (
    <StackHeaderExtension>
      <View accessible>
        <LargeFigure
          text={count.toLocaleString(formatters.locale)}
          variant="hero"
          isCentered
        />
        <AppText color="onHeader" isCentered>
          {preview.roster?.fee_minor === 0
            ? t('imports.students.captionWithoutFees', {count})
            : t(`imports.${preview.kind}.caption`, {
                count,
                period: formatPeriod(preview, formatters),
              })}
        </AppText>
      </View>
    </StackHeaderExtension>
  );
}
