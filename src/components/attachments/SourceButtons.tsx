import {useTranslation} from 'react-i18next';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';
import type {AttachmentSource} from '../../platform/attachments';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {FORM_THUMBNAIL_SIZE} from './AttachmentThumbnail';

/** The width, at font scale 1, below which the buttons wrap under the thumbnails. */
const MIN_ROW_WIDTH = 200;

const SOURCES: {source: AttachmentSource; icon: IconName}[] = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'photo_library', icon: 'image-outline'},
  {source: 'document', icon: 'file-document-outline'},
];

interface SourceButtonsProps {
  /** The source whose picker is open. */
  activeSource: AttachmentSource | null;
  onPick: (source: AttachmentSource) => void;
}

export function SourceButtons({activeSource, onPick}: SourceButtonsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.row, {flexBasis: MIN_ROW_WIDTH * fontScale}]}>
      {SOURCES.map(({source, icon}) => (
        <Touchable
          key={source}
          aria-label={t(`attachments.sources.${source}`)}
          disabled={activeSource !== null}
          onPress={() => onPick(source)}
          style={styles.button}>
          {source === activeSource ? (
            <ActivityIndicator color={colors.primary} aria-hidden />
          ) : (
            <Icon name={icon} color={colors.primary} />
          )}
          <AppText variant="badge" color="primary" maxFontSizeMultiplier={1.8}>
            {t(`attachments.sources.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.cardGap},
  button: {
    flex: 1,
    minHeight: FORM_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.addButton,
  },
}));
