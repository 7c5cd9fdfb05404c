import {useTranslation} from 'react-i18next';
import {
  BalanceSections,
  type BalanceSectionsProps,
} from '../../components/balances/BalanceSections';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {LargeFigure} from '../../components/common/LargeFigure';
import {FailureNotice} from '../../components/feedback/Notice';
import {HeaderCard} from '../../components/layout/HeaderCard';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {
  StackHeader,
  StackHeaderExtension,
} from '../../components/layout/StackHeader';
import {summarizeAccounts} from '../../domain/balances/accountViews';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';

interface BalancesScreenProps extends BalanceSectionsProps {
  query: QueryState<unknown>;
  onMoveMoney: () => void;
  onOpenMenu: () => void;
  onBack: () => void;
}

export function BalancesScreen({
  query: {failure, refetch},
  onMoveMoney,
  onOpenMenu,
  onBack,
  ...sectionProps
}: BalancesScreenProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {accounts, settings} = sectionProps.balances;
  return (
    <Screen>
      <StackHeader
        title={t('balances.title')}
        action={
          <IconButton
            icon="dots-horizontal"
            label={t('balances.moreActions')}
            color="onHeader"
            onPress={onOpenMenu}
          />
        }
        onBack={onBack}
      />
      <ScrollContent
        onRefresh={refetch}
        header={
          <StackHeaderExtension>
            <HeaderCard accessible testID="school-total">
              <AppText variant="overline" color="onHeader">
                {t('balances.schoolTotal')}
              </AppText>
              <LargeFigure
                variant="display"
                text={formatMoney(
                  summarizeAccounts(accounts).schoolMinor,
                  settings,
                )}
              />
            </HeaderCard>
          </StackHeaderExtension>
        }>
        {/* The app's banner already reports a missing connection. */}
        {failure?.code !== 'network_error' && (
          <FailureNotice failure={failure} />
        )}
        <BalanceSections {...sectionProps} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t('transfers.title')}
          icon="swap-horizontal"
          onPress={onMoveMoney}
        />
      </ScreenFooter>
    </Screen>
  );
}
