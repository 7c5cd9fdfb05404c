import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {
  MAX_ATTACHMENT_COUNT,
  type PickedFileError,
} from '../../domain/attachments';
import type {AttachmentSource} from '../../platform/attachments';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {useFieldStyles} from '../forms/fieldStyles';
import {FieldLabel, FieldMessage} from '../forms/FieldText';

export type PickError = PickedFileError | 'unavailable' | 'failed';

const SOURCE_BUTTONS: {source: AttachmentSource; icon: IconName}[] = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'photo_library', icon: 'image-outline'},
  {source: 'document', icon: 'file-document-outline'},
];

interface AttachmentsFieldProps {
  /** The thumbnails. */
  children: ReactNode;
  attachmentCount: number;
  /** How many of `attachmentCount` have no thumbnail, because their details were not loaded. */
  unlistedCount: number;
  /** The source whose picker is open. */
  activeSource: AttachmentSource | null;
  pickErrors: PickError[];
  onPick: (source: AttachmentSource) => void;
}

export function AttachmentsField({
  children,
  attachmentCount,
  unlistedCount,
  activeSource,
  pickErrors,
  onPick,
}: AttachmentsFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const {colors} = useAppTheme();
  return (
    <View style={fieldStyles.field}>
      <FieldLabel
        text={
          attachmentCount === 0
            ? t('attachments.title')
            : t('attachments.titleWithCount', {
                count: attachmentCount,
                maximum: MAX_ATTACHMENT_COUNT,
              })
        }
      />
      {children}
      {unlistedCount > 0 && (
        <FieldMessage
          hint={t('attachments.unlisted', {count: unlistedCount})}
        />
      )}
      {pickErrors.map((error, index) => (
        <FieldMessage
          key={index}
          error={t(`attachments.pickErrors.${error}`)}
        />
      ))}
      {attachmentCount < MAX_ATTACHMENT_COUNT && (
        <View style={styles.sources}>
          {SOURCE_BUTTONS.map(({source, icon}) => (
            <Touchable
              key={source}
              aria-label={t(`attachments.sources.${source}`)}
              disabled={activeSource !== null}
              onPress={() => onPick(source)}
              style={styles.sourceButton}>
              {source === activeSource ? (
                <ActivityIndicator color={colors.primary} aria-hidden />
              ) : (
                <Icon name={icon} color={colors.primary} />
              )}
              <AppText
                variant="badge"
                color="primary"
                maxFontSizeMultiplier={1.8}>
                {t(`attachments.sources.${source}`)}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  sources: {flexDirection: 'row', gap: spacing.cardGap},
  sourceButton: {
    flex: 1,
    minHeight: 56,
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
