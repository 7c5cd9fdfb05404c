import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewerProps} from '../../views';

export function PdfViewer({uri, onError}: PdfViewerProps) {
  return (
    <Pdf
      source={{uri}}
      trustAllCerts={false}
      onError={() => onError()}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: {flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent'},
});
