import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  hasFormInput,
  listFieldChanges,
} from '../../domain/outbox/droppedChanges';
import type {DroppedChange} from '../../domain/outbox/outbox';
import type {RowContext} from '../../domain/transactions/rowContext';
import {radii, spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {FieldChangeList} from '../transactionDetail/FieldChangeList';
import {useDroppedChangeTexts} from './useDroppedChangeTexts';

interface DroppedChangeNoticeProps {
  change: DroppedChange;
  rowContext: RowContext;
  attachmentGrid: ReactNode;
  /** Undefined if the transaction can no longer be changed. */
  onReapply: (() => void) | undefined;
  onSaveFiles: () => void;
  onDiscard: () => void;
}

/** Says why `change` was dropped, and offers what the user entered again. */
export function DroppedChangeNotice({
  change,
  rowContext,
  attachmentGrid,
  onReapply,
  onSaveFiles,
  onDiscard,
}: DroppedChangeNoticeProps) {
  const {t} = useTranslation();
  const {background, foreground: color} = useAppTheme().tones.warning;
  const texts = useDroppedChangeTexts(change);
  const hasInput = hasFormInput(change);
  const fieldChanges = listFieldChanges(change);
  return (
    <View style={[styles.notice, {backgroundColor: background}]}>
      <View accessible role="alert" style={styles.texts}>
        <View style={styles.titleRow}>
          <Icon name="sync-alert" color={color} />
          <AppText variant="bodyStrong" style={[styles.title, {color}]}>
            {texts.title}
          </AppText>
        </View>
        <AppText variant="caption" style={{color}}>
          {`${texts.cause} ${texts.keptInput}`.trim()}
        </AppText>
      </View>
      {!onReapply && fieldChanges.length > 0 && (
        <FieldChangeList
          changes={fieldChanges}
          currencyUnit={change.transaction}
          rowContext={rowContext}
          color={color}
        />
      )}
      <View style={styles.row}>
        {attachmentGrid}
        <View style={[styles.row, styles.buttons]}>
          <Button
            label={t(`droppedChange.${hasInput ? 'discard' : 'acknowledge'}`)}
            variant="outlined"
            isSmall
            onPress={onDiscard}
          />
          {onReapply && hasInput && (
            <Button
              label={t('droppedChange.reapply')}
              variant="warning"
              isSmall
              onPress={onReapply}
            />
          )}
          {!onReapply && change.addedAttachments.length > 0 && (
            <Button
              label={texts.saveFilesLabel}
              variant="warning"
              isSmall
              onPress={onSaveFiles}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: 10, padding: spacing.cardPadding, borderRadius: radii.card},
  texts: {gap: 6},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  buttons: {flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end'},
});
