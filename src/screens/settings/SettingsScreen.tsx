import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {TabHeader} from '../../components/layout/TabHeader';

export function SettingsScreen({onSignOut}: {onSignOut: () => void}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollContent>
        <ListGroup>
          <ListRow
            icon="logout"
            title={t('settings.signOut')}
            onPress={onSignOut}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
