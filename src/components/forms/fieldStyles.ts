import {radii, sizes} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {textVariants} from '../../styles/typography';

export const useFieldStyles = createThemedStyles(({colors}) => ({
  field: {gap: 7},
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedFrame: {
    borderColor: colors.primary,
    borderWidth: 2,
    paddingHorizontal: 13,
  },
  invalidFrame: {borderColor: colors.error},
  value: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 13,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.onSurface,
  },
}));
