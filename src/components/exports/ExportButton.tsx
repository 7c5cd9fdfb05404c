import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../common/IconButton';

/** The action of a `TabHeader` that opens the export sheet. */
export function ExportButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="export-variant"
      label={t('exporting.title')}
      color="onHeader"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {marginEnd: -10}});
