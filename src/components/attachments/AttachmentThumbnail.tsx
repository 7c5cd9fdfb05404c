import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  PDF_MIME,
  type AttachmentView,
} from '../../domain/attachments/attachments';
import {radii, sizes} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {IconCircle} from '../common/IconCircle';
import {RatioBar} from '../common/RatioBar';
import {Touchable} from '../common/Touchable';

export const FORM_THUMBNAIL_SIZE = 58;
/** The distance that the remove button's touch target extends beyond the thumbnail. */
const REMOVE_BUTTON_OVERHANG = 16;

/** `large` has the full width, so that a receipt's total is legible. */
export type ThumbnailSize = 'small' | 'medium' | 'large';

interface AttachmentThumbnailProps {
  attachment: AttachmentView;
  size: ThumbnailSize;
  /** The attachment's 1-based index. */
  number: number;
  children: ReactNode;
  onOpen: () => void;
  onRemove?: () => void;
}

export function AttachmentThumbnail({
  attachment,
  size,
  number,
  children,
  onOpen,
  onRemove,
}: AttachmentThumbnailProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, tones} = useAppTheme();
  const {upload_progress: progress, upload_error: error} = attachment;
  const isLarge = size === 'large';
  const isLargePdf = isLarge && attachment.mime === PDF_MIME;
  return (
    <View
      style={[isLarge && styles.largeCell, onRemove && styles.removableCell]}>
      <View>
        <Touchable
          aria-label={t('attachments.name', {number})}
          onPress={onOpen}
          style={[
            styles.thumbnail,
            isLargePdf ? styles.largePdf : styles[size],
          ]}>
          {children}
          {isLarge && (
            <View style={styles.expandIcon}>
              <IconCircle
                icon="arrow-expand"
                size={32}
                tint={{background: colors.backdrop, foreground: colors.onFill}}
              />
            </View>
          )}
        </Touchable>
        {progress !== null && (
          <View
            accessible
            role="progressbar"
            aria-label={t('attachments.uploading', {number})}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
            style={[styles.overlay, styles.progressOverlay]}>
            <RatioBar
              ratio={progress}
              color={colors.onFill}
              trackColor={colors.backdrop}
              style={styles.progressBar}
            />
          </View>
        )}
        {error !== null && (
          <View style={[styles.overlay, styles.errorOverlay]}>
            <IconCircle
              icon="exclamation-thick"
              tint={tones.danger}
              size={20}
            />
          </View>
        )}
      </View>
      {onRemove && (
        <Touchable
          aria-label={t('attachments.removal.button', {number})}
          onPress={onRemove}
          style={styles.removeButton}>
          <IconCircle
            icon="close-thick"
            size={22}
            tint={{background: colors.onSurface, foreground: colors.surface}}
          />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // Android ignores touches outside a view's parent, so the cell includes the overhang.
  removableCell: {
    paddingTop: REMOVE_BUTTON_OVERHANG,
    paddingEnd: REMOVE_BUTTON_OVERHANG,
    marginTop: -REMOVE_BUTTON_OVERHANG,
    marginEnd: 4 - REMOVE_BUTTON_OVERHANG,
  },
  thumbnail: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  small: {width: sizes.touchTarget, height: sizes.touchTarget},
  medium: {width: FORM_THUMBNAIL_SIZE, height: FORM_THUMBNAIL_SIZE},
  large: {height: 300, backgroundColor: colors.outline},
  largePdf: {height: 88},
  largeCell: {width: '100%'},
  expandIcon: {position: 'absolute', end: 10, bottom: 10},
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  progressOverlay: {backgroundColor: colors.backdrop},
  errorOverlay: {
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    padding: 2,
    borderWidth: 2,
    borderColor: colors.error,
  },
  progressBar: {width: '70%'},
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
