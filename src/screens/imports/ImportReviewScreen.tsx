import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {DraftContent} from '../../components/imports/DraftContent';
import {ImportFailureNotice} from '../../components/imports/ImportFailureNotice';
import {NameSection} from '../../components/imports/NameSection';
import {ReviewHeader} from '../../components/imports/ReviewHeader';
import {SkippedSection} from '../../components/imports/SkippedSection';
import {TeacherSection} from '../../components/imports/TeacherSection';
import {TotalsSection} from '../../components/imports/TotalsSection';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {StackHeader} from '../../components/layout/StackHeader';
import type {ImportDraft} from '../../hooks/imports/useImportDraft';
import {useFormatters} from '../../i18n/formatters';
import type {
  Category,
  PaymentMethod,
  SkipReason,
} from '../../types/api.generated';

interface ImportReviewScreenProps {
  draft: ImportDraft;
  categories: Category[];
  paymentMethods: PaymentMethod[];
  onOpenRows: (reason: SkipReason) => void;
  onBack: () => void;
}

/** The second step: what the commit would add and leave out. */
export function ImportReviewScreen({
  draft,
  categories,
  paymentMethods,
  onOpenRows,
  onBack,
}: ImportReviewScreenProps) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const {preview, isSubmitting, submitAnswers} = draft;
  const {kind, entries, roster, questions, row_count: rowCount} = preview;
  // Skipping every row must leave the names visible, so that the choice can be changed.
  const showsNames =
    rowCount > 0 ||
    preview.skipped_groups.some(({reason}) => reason === 'mapped_to_skip');
  return (
    <Screen>
      <StackHeader title={t(`imports.${kind}.title`)} onBack={onBack} />
      <DraftContent
        isSubmitting={isSubmitting}
        header={<ReviewHeader preview={preview} />}>
        {rowCount > 0 && <TotalsSection preview={preview} />}
        <SkippedSection draft={draft} onOpenRows={onOpenRows} />
        {entries && showsNames && (
          <>
            <NameSection
              title={t('categories.title')}
              names={entries.categories}
              items={categories}
              onChoose={choice => submitAnswers({categories: [choice]})}
            />
            <NameSection
              title={t('paymentMethods.title')}
              names={entries.payment_methods}
              items={paymentMethods}
              onChoose={choice => submitAnswers({payment_methods: [choice]})}
            />
          </>
        )}
        {roster && <TeacherSection teachers={roster.teachers} />}
      </DraftContent>
      <ScreenFooter>
        <ImportFailureNotice failure={draft.failure} />
        {questions.length > 0 ? (
          <Button
            label={t('importFile.openQuestions', {count: questions.length})}
            icon="arrow-left"
            onPress={onBack}
          />
        ) : (
          <Button
            label={t(`imports.${kind}.commit`, {count: rowCount, locale})}
            isDisabled={rowCount === 0}
            isLoading={isSubmitting}
            onPress={draft.submitCommit}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
