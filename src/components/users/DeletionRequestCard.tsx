import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../i18n/formatters';
import type {DeletionRequest} from '../../types/api.generated';
import {spacing} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {InitialsAvatar} from '../common/InitialsAvatar';

interface DeletionRequestCardProps {
  request: DeletionRequest;
  onComplete: () => void;
}

export function DeletionRequestCard({
  request,
  onComplete,
}: DeletionRequestCardProps) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {display_name: name, email, requested_at: requestedAt} = request;
  return (
    <ListGroup dividerInset={0}>
      <ListRow
        accessible
        leading={<InitialsAvatar name={name} />}
        title={name}
        subtitle={email ?? undefined}
      />
      <View style={styles.actionRow}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('deletionRequests.requestedAt', {
            time: formatTimestamp(requestedAt),
          })}
        </AppText>
        <Button
          label={t('deletionRequests.complete')}
          accessibilityLabel={t('deletionRequests.completeLabel', {name})}
          variant="dangerOutlined"
          isSmall
          onPress={onComplete}
          style={styles.button}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
  },
  button: {flexGrow: 1},
});
