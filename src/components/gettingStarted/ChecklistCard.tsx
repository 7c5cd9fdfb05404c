import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  ChecklistStep,
  StepName,
} from '../../domain/gettingStarted/checklist';
import {radii, spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import type {CategoryColor} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import type {IconName} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {IconCircle} from '../common/IconCircle';
import {ListGroup} from '../layout/ListGroup';
import {LIST_ROW_ICON_SIZE, ListRow} from '../layout/ListRow';

const STEP_ICONS: Record<StepName, {icon: IconName; color: CategoryColor}> = {
  teachers: {icon: 'account-plus-outline', color: 'indigo'},
  students: {icon: 'account-music-outline', color: 'pink'},
  entries: {icon: 'file-table-outline', color: 'amber'},
  balances: {icon: 'bank-outline', color: 'sky'},
};

interface ChecklistCardProps {
  steps: ChecklistStep[];
  onOpenStep: (name: StepName) => void;
  onDismiss: () => void;
}

export function ChecklistCard({
  steps,
  onOpenStep,
  onDismiss,
}: ChecklistCardProps) {
  return (
    <ListGroup header={<ChecklistHeader steps={steps} onDismiss={onDismiss} />}>
      {steps.map(step => (
        <StepRow
          key={step.name}
          {...step}
          onPress={() => onOpenStep(step.name)}
        />
      ))}
    </ListGroup>
  );
}

function ChecklistHeader({
  steps,
  onDismiss,
}: Omit<ChecklistCardProps, 'onOpenStep'>) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.grow}>
          <AppText variant="section" role="heading">
            {doneCount === steps.length
              ? t('gettingStarted.completeTitle')
              : t('gettingStarted.title')}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('gettingStarted.progress', {doneCount, stepCount: steps.length})}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('gettingStarted.dismiss')}
          onPress={onDismiss}
        />
      </View>
      <View style={styles.segments}>
        {steps.map(({name}, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              {
                backgroundColor:
                  index < doneCount ? colors.primary : colors.outline,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

function StepRow({
  name,
  isDone,
  onPress,
}: ChecklistStep & {onPress: () => void}) {
  const {t} = useTranslation();
  const {tints, tones} = useAppTheme();
  const {icon, color} = STEP_ICONS[name];
  const title = t(`gettingStarted.steps.${name}.title`);
  return (
    <ListRow
      leading={
        <IconCircle
          icon={isDone ? 'check-bold' : icon}
          tint={isDone ? tones.success : tints[color]}
          size={LIST_ROW_ICON_SIZE}
        />
      }
      title={title}
      subtitle={
        isDone ? t('common.done') : t(`gettingStarted.steps.${name}.hint`)
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: 10, padding: spacing.cardPadding, paddingBottom: 6},
  titleRow: {flexDirection: 'row', alignItems: 'center', marginEnd: -12},
  grow: {flex: 1},
  segments: {flexDirection: 'row', gap: 4},
  segment: {flex: 1, height: 6, borderRadius: radii.pill},
});
