import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {shadows} from '../../styles/colors';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {useToastClearance} from '../feedback/useToastClearance';

const BOTTOM_OFFSET = 16;

interface AddButtonProps {
  onPress: () => void;
  /** Called for a long press, and for its screen reader action. */
  onShowTemplates: () => void;
}

export function AddButton({onPress, onShowTemplates}: AddButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useAppTheme();
  const handleLayout = useToastClearance(useIsFocused(), BOTTOM_OFFSET);
  return (
    <Touchable
      aria-label={t('dashboard.addEntry')}
      accessibilityActions={[
        {name: 'showTemplates', label: t('templates.showTemplates')},
      ]}
      onAccessibilityAction={onShowTemplates}
      onPress={onPress}
      onLongPress={onShowTemplates}
      onLayout={handleLayout}
      style={styles.button}>
      <Icon name="plus" color={colors.onFill} size={28} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    position: 'absolute',
    end: spacing.screen,
    bottom: BOTTOM_OFFSET,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.addButton,
    boxShadow: shadows.raised,
  },
}));
