import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {FailureNotice} from '../../components/feedback/Notice';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {SheetSummary} from '../../components/sheets/SheetSummary';
import {usePlatform} from '../../hooks/usePlatform';
import {useSubmission} from '../../hooks/useSubmission';

interface ShareTextSheetContainerProps {
  title: string;
  text: string;
  onDismiss: () => void;
}

/** Previews `text`, and passes it to the system's share sheet. */
export function ShareTextSheetContainer({
  title,
  text,
  onDismiss,
}: ShareTextSheetContainerProps) {
  const {t} = useTranslation();
  const {shareSheet} = usePlatform();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button
            icon="export-variant"
            label={t('sharedTexts.share')}
            isLoading={isSubmitting}
            onPress={() =>
              submitRequest(() => shareSheet.shareText(text).then(onDismiss))
            }
          />
        </>
      }>
      <SheetSummary>
        <AppText selectable>{text}</AppText>
      </SheetSummary>
    </BottomSheet>
  );
}
