import {t} from 'i18next';
import type {ApiFailure} from '../../domain/failure';
import {importFailures} from '../../i18n/en/imports';
import {hasKey} from '../../i18n/hasKey';
import {Notice} from '../feedback/Notice';

export function describeImportFailure({code}: ApiFailure): string {
  return hasKey(importFailures, code)
    ? t(`importFailures.${code}`)
    : t(`failures.${code}`);
}

export function ImportFailureNotice({failure}: {failure: ApiFailure | null}) {
  return (
    failure && (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={describeImportFailure(failure)}
      />
    )
  );
}
