import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewerProps} from '../../views';
import {logger} from '../logger';

export function PdfViewer({uri, onError}: PdfViewerProps) {
  return (
    <Pdf
      source={{uri}}
      trustAllCerts={false}
      onError={error => {
        logger.logWarning('Rendering the PDF failed', error);
        onError();
      }}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: {flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent'},
});
