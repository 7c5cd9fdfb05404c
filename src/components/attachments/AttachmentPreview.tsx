import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {QueryState} from '../../hooks/useQueryState';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ReceiptImage} from './ReceiptImage';

interface ImagePreviewProps {
  query: QueryState<string>;
  resizeMode: 'contain' | 'cover';
}

/** Fills a thumbnail with the image at `query.data`. */
export function ImagePreview({query, resizeMode}: ImagePreviewProps) {
  const {colors} = useAppTheme();
  return (
    <View style={styles.placeholder}>
      <Icon
        name={query.failure ? 'image-off-outline' : 'image-outline'}
        color={colors.outlineStrong}
        size={26}
      />
      {query.data !== undefined && (
        <ReceiptImage
          uri={query.data}
          resizeMode={resizeMode}
          resizeMethod="resize"
          aria-hidden
        />
      )}
    </View>
  );
}

export function PdfPreview() {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View
      style={[styles.placeholder, {backgroundColor: colors.primarySurface}]}>
      <Icon name="file-document-outline" color={colors.primary} size={26} />
      <AppText variant="badge" color="primary" maxFontSizeMultiplier={1.4}>
        {t('attachments.sources.document')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
