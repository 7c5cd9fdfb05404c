import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PendingCreator} from '../../../types/api.generated';
import {spacing} from '../../../styles/metrics';
import {ChipRow, RadioChip} from '../../forms/Chip';

export interface CreatorChipsProps {
  creators: PendingCreator[];
  /** Undefined while the queue is not filtered by creator. */
  creatorId: string | undefined;
  onSelectCreator: (creatorId: string | undefined) => void;
}

export function CreatorChips({
  creators,
  creatorId,
  onSelectCreator,
}: CreatorChipsProps) {
  const {t} = useTranslation();
  const options = [
    {id: undefined, label: t('bulkReview.everyone')},
    ...creators.map(({id, display_name: name, pending_count: count}) => ({
      id,
      label: t('bulkReview.nameWithCount', {name, count}),
    })),
  ];
  return (
    <View style={styles.bar}>
      <ChipRow role="radiogroup" aria-label={t('bulkReview.people')}>
        {options.map(({id, label}) => (
          <RadioChip
            key={id ?? ''}
            label={label}
            isSelected={id === creatorId}
            onPress={() => onSelectCreator(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.screen, paddingVertical: 8},
});
