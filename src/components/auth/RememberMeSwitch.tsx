import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, sizes} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {ToggleIndicator} from '../forms/ToggleIndicator';

export function RememberMeSwitch<Values extends FieldValues>(
  props: UseControllerProps<Values, FieldPathByValue<Values, boolean>>,
) {
  const {t} = useTranslation();
  const {value: isOn, onChange} = useController(props).field;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={t('auth.rememberMe')}
      accessibilityHint={t('auth.rememberMeHint')}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('auth.rememberMe')}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('auth.rememberMeHint')}
        </AppText>
      </View>
      <ToggleIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: radii.card,
  },
  texts: {flex: 1},
});
