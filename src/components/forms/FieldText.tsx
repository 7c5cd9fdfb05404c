import {AppText} from '../common/AppText';
import {useAnnouncement} from '../feedback/useAnnouncement';

export function FieldLabel({text}: {text: string}) {
  return (
    <AppText variant="label" color="onSurfaceVariant">
      {text}
    </AppText>
  );
}

/** Shows `error` if there is one, and otherwise `hint`. */
export function FieldMessage({error, hint}: {error?: string; hint?: string}) {
  useAnnouncement(error);
  if (error) {
    return (
      <AppText variant="caption" color="error" role="alert">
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
