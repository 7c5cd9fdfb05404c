import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {ColumnSection} from '../../components/imports/ColumnSection';
import {DraftContent} from '../../components/imports/DraftContent';
import {FileCard} from '../../components/imports/FileCard';
import {ImportFailureNotice} from '../../components/imports/ImportFailureNotice';
import {QuestionSection} from '../../components/imports/QuestionSection';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {StackHeader} from '../../components/layout/StackHeader';
import {getQuestionKey, listQuestions} from '../../domain/imports/questions';
import type {ImportDraft} from '../../hooks/imports/useImportDraft';
import type {PaymentMethod} from '../../types/api.generated';

interface ImportFileScreenProps {
  draft: ImportDraft;
  paymentMethods: PaymentMethod[];
  onContinue: () => void;
  onClose: () => void;
}

/** The first step: the file's questions and columns. */
export function ImportFileScreen({
  draft,
  paymentMethods,
  onContinue,
  onClose,
}: ImportFileScreenProps) {
  const {t} = useTranslation();
  const {preview, isSubmitting} = draft;
  const questionCount = preview.questions.length;
  return (
    <Screen>
      <StackHeader
        title={t(`imports.${preview.kind}.title`)}
        isModal
        onBack={onClose}
      />
      <DraftContent isSubmitting={isSubmitting}>
        <FileCard
          file={preview.file}
          onAnswer={draft.submitAnswers}
          onReplaceFile={onClose}
        />
        {listQuestions(preview).map(question => (
          <QuestionSection
            key={getQuestionKey(question)}
            draft={draft}
            question={question}
            paymentMethods={paymentMethods}
          />
        ))}
        <ColumnSection draft={draft} />
      </DraftContent>
      <ScreenFooter>
        <ImportFailureNotice failure={draft.failure} />
        <Button
          label={
            questionCount > 0
              ? t('importFile.openQuestions', {count: questionCount})
              : t('importFile.continue')
          }
          isDisabled={questionCount > 0}
          isLoading={isSubmitting}
          onPress={onContinue}
        />
      </ScreenFooter>
    </Screen>
  );
}
