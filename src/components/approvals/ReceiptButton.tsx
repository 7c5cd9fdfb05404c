import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, sizes} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

/** The size of the category icon above the thumbnail. */
const THUMBNAIL_SIZE = 40;
const TARGET_OVERHANG = (sizes.touchTarget - THUMBNAIL_SIZE) / 2;

interface ReceiptButtonProps {
  /** The transaction's title, for the accessible name. */
  subject: string | undefined;
  attachmentCount: number;
  /** The preview of the first attachment. */
  children: ReactNode;
  isDisabled: boolean;
  onPress: () => void;
}

export function ReceiptButton({
  subject,
  attachmentCount,
  children,
  isDisabled,
  onPress,
}: ReceiptButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('approvals.openReceipts', {
        count: attachmentCount,
        entry: subject,
      })}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}>
      <View style={styles.thumbnail}>{children}</View>
      {attachmentCount > 1 && (
        <View style={styles.count}>
          <AppText variant="badge" color="surface" maxFontSizeMultiplier={1.2}>
            {attachmentCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {
    padding: TARGET_OVERHANG,
    marginHorizontal: -TARGET_OVERHANG,
    borderRadius: 10,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  count: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    minWidth: 17,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onSurface,
  },
}));
