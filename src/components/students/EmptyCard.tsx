import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

/** The content of a section that has no rows. */
export function EmptyCard({text}: {text: string}) {
  return (
    <Card>
      <AppText color="onSurfaceVariant">{text}</AppText>
    </Card>
  );
}
