import {t} from 'i18next';
import {useRef} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {showErrorToast} from '../../../components/feedback/toast';
import type {WebPageProps} from '../../views';
import {logger} from '../logger';

/** The library opens a URL that is outside this list in another app, without asking. */
const ALL_ORIGINS = ['*'];

async function openMailApp(mailUrl: string) {
  try {
    await Linking.openURL(mailUrl);
  } catch (error) {
    logger.logWarning('Opening the mail app failed', error);
    showErrorToast(t('legal.noMailApp'));
  }
}

export function WebPage({url, title, onLoad, onError}: WebPageProps) {
  const failedUrl = useRef<string | null>(null);

  function handleError() {
    failedUrl.current = url;
    onError();
  }

  // The web view also reports the body of an HTTP error as loaded.
  function handleLoad() {
    if (failedUrl.current !== url) {
      onLoad();
    }
  }

  function shouldStartLoad(request: {url: string}) {
    if (request.url.startsWith('mailto:')) {
      void openMailApp(request.url);
    }
    return request.url === url;
  }

  return (
    <WebView
      source={{uri: url}}
      accessibilityLabel={title}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoad={handleLoad}
      onError={handleError}
      onHttpError={handleError}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({page: {backgroundColor: 'transparent'}});
