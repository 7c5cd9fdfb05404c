import {AppText} from '../common/AppText';

export function FieldLabel({text}: {text: string}) {
  return (
    <AppText variant="label" color="onSurfaceVariant">
      {text}
    </AppText>
  );
}

/** Shows `error` if there is one, and otherwise `hint`. */
export function FieldMessage({error, hint}: {error?: string; hint?: string}) {
  if (error) {
    return (
      <AppText variant="caption" color="error" role="alert" aria-live="polite">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" color="onSurfaceVariant">
      {hint}
    </AppText>
  ) : null;
}
