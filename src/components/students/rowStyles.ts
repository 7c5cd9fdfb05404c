import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/metrics';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {ROW_TEXT_OFFSET} from '../layout/ListGroup';

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
  },
});

/** Returns the offset of a row's text. The compact layout has no avatar before it. */
export function useDividerInset(): number {
  return useIsCompactLayout() ? spacing.cardPadding : ROW_TEXT_OFFSET;
}
