import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportKind} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconCircle} from '../common/IconCircle';
import {KIND_ICONS} from './importIcons';

interface KindCardProps {
  kind: ImportKind;
  isDisabled: boolean;
  isUploading: boolean;
  isSharingExample: boolean;
  onChooseFile: () => void;
  onShareExample: () => void;
}

export function KindCard({
  kind,
  isDisabled,
  isUploading,
  isSharingExample,
  onChooseFile,
  onShareExample,
}: KindCardProps) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon={KIND_ICONS[kind]} size={44} />
        <View style={styles.texts}>
          <AppText variant="section" role="heading">
            {t(`imports.${kind}.name`)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`imports.${kind}.summary`)}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('imports.example')}
          accessibilityLabel={t(`imports.${kind}.example`)}
          icon="tray-arrow-down"
          variant="outlined"
          isSmall
          isDisabled={isDisabled}
          isLoading={isSharingExample}
          onPress={onShareExample}
          style={styles.button}
        />
        <Button
          label={t('imports.chooseFile')}
          accessibilityLabel={t(`imports.${kind}.chooseFile`)}
          isSmall
          isDisabled={isDisabled}
          isLoading={isUploading}
          onPress={onChooseFile}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14},
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1, gap: 2},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
});
