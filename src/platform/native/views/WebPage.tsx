import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebPageProps} from '../../views';

/** The library opens a URL that is outside this list in another app, without asking. */
const ALL_ORIGINS = ['*'];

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

  return (
    <WebView
      source={{uri: url}}
      accessibilityLabel={title}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === url}
      onLoad={handleLoad}
      onError={handleError}
      onHttpError={handleError}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({page: {backgroundColor: 'transparent'}});
