import {useState} from 'react';
import {Image, StyleSheet, View, type ImageProps} from 'react-native';
import {getFittedSize, type Size} from '../../domain/attachments/zoom';
import {useAppTheme} from '../../styles/theme';
import {useImageSize} from './useImageSize';

interface ReceiptImageProps extends Omit<ImageProps, 'source' | 'style'> {
  uri: string;
  resizeMode: 'contain' | 'cover';
}

/** Fills its parent with an image whose transparent pixels are white, in both themes. */
export function ReceiptImage({uri, ...imageProps}: ReceiptImageProps) {
  const {colors} = useAppTheme();
  const [frame, setFrame] = useState<Size | null>(null);
  const image = useImageSize(uri);
  return (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        setFrame({width: layout.width, height: layout.height})
      }
      style={styles.frame}>
      {frame && image && (
        <View
          style={[
            imageProps.resizeMode === 'cover'
              ? frame
              : getFittedSize({frame, image}),
            {backgroundColor: colors.paper},
          ]}
        />
      )}
      <Image {...imageProps} source={{uri}} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
