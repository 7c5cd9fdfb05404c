import {useTranslation} from 'react-i18next';
import {listSkippedGroups} from '../../domain/imports/skippedRows';
import type {ImportDraft} from '../../hooks/imports/useImportDraft';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import type {SkipReason} from '../../types/api.generated';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {TextLink} from '../common/TextLink';
import {ListGroup} from '../layout/ListGroup';
import {LIST_ROW_ICON_SIZE, ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {describeSkippedGroup} from './skipTexts';

/** Every other reason is shown as a warning. */
const NEUTRAL_ICONS: Partial<Record<SkipReason, IconName>> = {
  duplicate: 'content-copy',
  heading: 'format-title',
  total_row: 'sigma',
  mapped_to_skip: 'debug-step-over',
  not_approved: 'clock-outline',
};

interface SkippedSectionProps {
  draft: ImportDraft;
  onOpenRows: (reason: SkipReason) => void;
}

export function SkippedSection({draft, onOpenRows}: SkippedSectionProps) {
  const {t} = useTranslation();
  const {tints} = useAppTheme();
  const {locale} = useFormatters();
  const groups = listSkippedGroups(draft.preview);
  const includedCount = draft.includedRowNumbers.length;
  if (groups.length === 0 && includedCount === 0) {
    return null;
  }
  return (
    <Section title={t('importReview.leftOut')}>
      <ListGroup>
        {groups.map(group => {
          const icon = NEUTRAL_ICONS[group.reason];
          return (
            <ListRow
              key={group.reason}
              {...describeSkippedGroup(group, draft.preview.kind, locale)}
              numberOfLines={2}
              leading={
                <IconCircle
                  icon={icon ?? 'alert-outline'}
                  tint={icon ? tints.gray : tints.amber}
                  size={LIST_ROW_ICON_SIZE}
                />
              }
              onPress={() => onOpenRows(group.reason)}
            />
          );
        })}
        {includedCount > 0 && (
          <ListRow
            icon="playlist-check"
            title={t('importReview.included', {count: includedCount, locale})}
            trailing={
              <TextLink
                label={t('importReview.reset')}
                onPress={() => draft.submitAnswers({included_row_numbers: []})}
              />
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
