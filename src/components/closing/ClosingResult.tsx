import {useTranslation} from 'react-i18next';
import {useAppTheme} from '../../styles/theme';
import {Card} from '../common/Card';
import {Introduction} from '../common/Introduction';
import {useAnnouncement} from '../feedback/useAnnouncement';

export function ClosingResult() {
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  useAnnouncement(t('closing.closed'));
  return (
    <Card>
      <Introduction
        icon="check"
        tint={tones.success}
        title={t('closing.closed')}
        message={t('closing.closedDetail')}
      />
    </Card>
  );
}
