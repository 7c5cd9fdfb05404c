import {useNavigation, type RouteProp} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePlatform} from '../../hooks/usePlatform';
import type {LegalRouteParams} from '../../navigation/routes';
import {LegalScreen} from '../../screens/auth/LegalScreen';
import {useAppTheme} from '../../styles/theme';

export function LegalContainer({route}: {route: RouteProp<LegalRouteParams>}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {serverUrl, connectivityMonitor, WebPage} = usePlatform();
  const {dark} = useAppTheme();
  const isOnline = useIsOnline();
  const {document} = route.params;

  return (
    <LegalScreen
      title={t(`legal.${document}`)}
      url={`${serverUrl}/legal/${document}?theme=${dark ? 'dark' : 'light'}`}
      isOnline={isOnline}
      WebPage={WebPage}
      onCheckConnection={() => connectivityMonitor.checkConnection()}
      onBack={() => navigation.goBack()}
    />
  );
}
