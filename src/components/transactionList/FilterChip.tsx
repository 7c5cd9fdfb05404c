import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, sizes} from '../../styles/metrics';
import {Touchable} from '../common/Touchable';
import {Chip} from '../forms/Chip';
import type {FilterDescription} from './describeFilters';

interface FilterChipProps extends FilterDescription {
  /** Undefined for a filter that can only be removed. */
  onOpen: (() => void) | undefined;
  onRemove: () => void;
}

export function FilterChip({
  name,
  valueLabel,
  onOpen,
  onRemove,
}: FilterChipProps) {
  const {t} = useTranslation();
  const nameLabel = t(`filters.names.${name}`);
  if (valueLabel === undefined) {
    return (
      onOpen && (
        <Chip label={nameLabel} trailingIcon="chevron-down" onPress={onOpen} />
      )
    );
  }

  const chipProps = {
    label: valueLabel,
    isSelected: true,
    trailingIcon: 'close',
  } as const;
  const removeProps = {
    'aria-label': t('filters.remove', {value: valueLabel}),
    onPress: onRemove,
  };
  if (!onOpen) {
    return <Chip {...chipProps} {...removeProps} />;
  }
  return (
    <View>
      <Chip
        {...chipProps}
        aria-label={t('filters.active', {name: nameLabel, value: valueLabel})}
        onPress={onOpen}
      />
      <Touchable {...removeProps} style={styles.removeTarget}>
        {null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers the chip's close icon and part of the gap after it.
  removeTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: -6,
    width: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
