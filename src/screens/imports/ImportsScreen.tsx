import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Footnote} from '../../components/common/Footnote';
import {QueryPlaceholder} from '../../components/feedback/QueryPlaceholder';
import {ImportHistory} from '../../components/imports/ImportHistory';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {Section} from '../../components/layout/Section';
import {StackHeader} from '../../components/layout/StackHeader';
import type {QueryState} from '../../hooks/useQueryState';
import {spacing} from '../../styles/metrics';
import type {ImportRecord} from '../../types/api.generated';

interface ImportsScreenProps {
  query: QueryState<ImportRecord[]>;
  kindCards: ReactNode;
  onUndo: (record: ImportRecord) => void;
  onBack: () => void;
}

export function ImportsScreen({
  query,
  kindCards,
  onUndo,
  onBack,
}: ImportsScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('imports.title')} onBack={onBack} />
      <ScrollContent onRefresh={query.refetch}>
        <View style={styles.cards}>
          {kindCards}
          <Footnote text={t('imports.formats')} />
        </View>
        <Section title={t('imports.history')}>
          {query.data ? (
            <ImportHistory records={query.data} onUndo={onUndo} />
          ) : (
            <QueryPlaceholder
              query={query}
              offlineMessage={t('imports.historyOffline')}
              skeletonRowCount={2}
            />
          )}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({cards: {gap: spacing.cardGap}});
