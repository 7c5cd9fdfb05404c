import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewerProps} from '../../views';
import {logger} from '../logger';

/** The reported scale is a quotient of floats, so an unzoomed page can exceed 1. */
const MAX_UNZOOMED_SCALE = 1.01;
/** The library has no error codes. Both platforms send this message. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

export function PdfViewer({uri, onZoomChange, onError}: PdfViewerProps) {
  return (
    <Pdf
      source={{uri}}
      trustAllCerts={false}
      onScaleChanged={scale => onZoomChange(scale > MAX_UNZOOMED_SCALE)}
      onError={error => {
        logger.logWarning('Rendering the PDF failed', error);
        onError(
          error.message === PASSWORD_ERROR_MESSAGE ? 'protected' : 'damaged',
        );
      }}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: {flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent'},
});
