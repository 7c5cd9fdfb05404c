import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {Introduction} from '../../components/common/Introduction';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {PreviewTotals} from '../../components/imports/PreviewTotals';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import type {ImportPreview} from '../../types/api.generated';

interface ImportResultScreenProps {
  /** The preview whose fingerprint the commit accepted. */
  preview: ImportPreview;
  onClose: () => void;
}

export function ImportResultScreen({
  preview,
  onClose,
}: ImportResultScreenProps) {
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const {locale} = useFormatters();
  const {kind, row_count: count} = preview;
  const title = t(`imports.${kind}.done`, {count, locale});
  useAnnouncement(title);
  return (
    <Screen>
      <StackHeader
        title={t(`imports.${kind}.title`)}
        isModal
        onBack={onClose}
      />
      <ScrollContent>
        <Introduction
          icon="check"
          tint={tones.success}
          title={title}
          message={t(`imports.${kind}.doneMessage`)}
        />
        <PreviewTotals preview={preview} />
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={onClose} />
      </ScreenFooter>
    </Screen>
  );
}
