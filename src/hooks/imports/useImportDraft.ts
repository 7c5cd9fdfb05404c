import {useState} from 'react';
import {toApiFailure, type ApiFailure} from '../../domain/failure';
import {
  useAnswerImportMutation,
  useCommitImportMutation,
} from '../../store/imports/importsApi';
import type {ImportAnswers, ImportPreview} from '../../types/api.generated';
import {useSubmission} from '../useSubmission';

/** An uploaded file, from its first preview to its commit. */
export interface ImportDraft {
  preview: ImportPreview;
  /** The rows that are imported although they look like totals. */
  includedRowNumbers: number[];
  /** The answers that are being sent. */
  pendingAnswers: ImportAnswers | null;
  isCommitting: boolean;
  isCommitted: boolean;
  /** Whether answers or the commit are being sent. */
  isSubmitting: boolean;
  failure: ApiFailure | null;
  submitAnswers: (answers: ImportAnswers) => void;
  submitCommit: () => void;
}

export function useImportDraft(initialPreview: ImportPreview): ImportDraft {
  const [preview, setPreview] = useState(initialPreview);
  const [includedRowNumbers, setIncludedRowNumbers] = useState<number[]>([]);
  const [pendingAnswers, setPendingAnswers] = useState<ImportAnswers | null>(
    null,
  );
  const [answerImport] = useAnswerImportMutation();
  const [commitImport, commitState] = useCommitImportMutation();
  const {submitRequest, ...submission} = useSubmission();
  const {id, fingerprint} = preview;

  async function sendAnswers(answers: ImportAnswers) {
    setPendingAnswers(answers);
    const nextPreview = await answerImport({id, ...answers})
      .unwrap()
      .finally(() => setPendingAnswers(null));
    setPreview(nextPreview);
    if (nextPreview.file.sheet_index !== preview.file.sheet_index) {
      setIncludedRowNumbers([]);
    } else if (answers.included_row_numbers) {
      setIncludedRowNumbers(answers.included_row_numbers);
    }
  }

  async function sendCommit() {
    try {
      await commitImport({id, fingerprint}).unwrap();
    } catch (error) {
      if (toApiFailure(error).code === 'stale_state') {
        // An empty answer refreshes the preview, which the user then confirms again.
        await sendAnswers({});
      }
      throw error;
    }
  }

  return {
    ...submission,
    preview,
    includedRowNumbers,
    pendingAnswers,
    isCommitting: commitState.isLoading,
    isCommitted: commitState.isSuccess,
    submitAnswers: answers => submitRequest(() => sendAnswers(answers)),
    submitCommit: () => submitRequest(sendCommit),
  };
}
