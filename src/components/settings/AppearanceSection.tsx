import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appearance} from '../../domain/settings/preferences';
import {OptionSheet, type SheetOption} from '../sheets/OptionSheet';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';

interface AppearanceSectionProps {
  appearance: Appearance;
  onChange: (appearance: Appearance) => void;
}

export function AppearanceSection({
  appearance,
  onChange,
}: AppearanceSectionProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options: SheetOption<Appearance>[] = [
    {
      value: 'system',
      icon: 'cellphone',
      title: t('appearance.system'),
      subtitle: t('appearance.systemHint'),
    },
    {value: 'light', icon: 'white-balance-sunny', title: t('appearance.light')},
    {value: 'dark', icon: 'weather-night', title: t('appearance.dark')},
  ];

  return (
    <Section title={t('settings.sections.display')}>
      <ListGroup>
        <ListRow
          icon="circle-half-full"
          title={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t('appearance.title')}
          options={options}
          selectedValue={appearance}
          onSelect={value => {
            setIsSheetOpen(false);
            onChange(value);
          }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
