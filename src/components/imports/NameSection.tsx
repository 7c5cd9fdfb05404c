import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildNameChoice, getChoiceValue} from '../../domain/imports/names';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import type {ImportName, NameChoice} from '../../types/api.generated';
import {IconCircle} from '../common/IconCircle';
import {ListGroup} from '../layout/ListGroup';
import {LIST_ROW_ICON_SIZE, ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {ItemIcon, type SchoolListItem} from '../school/ItemIcon';
import {ChoiceRow} from './ChoiceRow';

/** A file can have 500 names, which are slow to render at once. */
const PAGE_SIZE = 30;

interface NameRowProps {
  name: ImportName;
  /** The school's categories or payment methods. */
  items: SchoolListItem[];
  onChoose: (choice: NameChoice) => void;
}

interface NameSectionProps extends Omit<NameRowProps, 'name'> {
  title: string;
  names: ImportName[];
}

/** The file's categories or payment methods, each to be created, mapped or skipped. */
export function NameSection({title, names, ...rowProps}: NameSectionProps) {
  const {t} = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    names.length > 0 && (
      <Section title={title}>
        <ListGroup>
          {names.slice(0, shownCount).map(name => (
            <NameRow
              key={[name.type, name.name].join('/')}
              name={name}
              {...rowProps}
            />
          ))}
          {names.length > shownCount && (
            <ListRow
              icon="dots-horizontal"
              title={t('importReview.moreNames', {
                count: names.length - shownCount,
              })}
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </ListGroup>
      </Section>
    )
  );
}

function NameRow({name, items, onChoose}: NameRowProps) {
  const {t} = useTranslation();
  const {tints} = useAppTheme();
  const {locale} = useFormatters();
  const createOption = {
    value: 'create',
    title: t('importReview.create'),
    subtitle: t('importReview.createOption', {name: name.name}),
    leading: <IconCircle icon="plus" size={LIST_ROW_ICON_SIZE} />,
  };
  const skipOption = {
    value: 'skip',
    title: t('importReview.skip'),
    subtitle: t('importReview.skipHint'),
    leading: (
      <IconCircle
        icon="debug-step-over"
        tint={tints.gray}
        size={LIST_ROW_ICON_SIZE}
      />
    ),
  };
  const itemOptions = items
    .filter(item => !item.archived || item.id === name.target_id)
    .filter(item => !('type' in item) || item.type === name.type)
    .map(item => ({
      value: item.id,
      title: item.name,
      leading: <ItemIcon item={item} />,
    }));
  const options = [
    ...(name.is_matched ? [] : [createOption]),
    skipOption,
    ...itemOptions,
  ];
  const selectedValue = getChoiceValue(name);
  const selectedOption = options.find(({value}) => value === selectedValue);
  const countText = t('imports.transactions.count', {
    count: name.row_count,
    locale,
  });
  return (
    <ChoiceRow
      leading={selectedOption?.leading}
      title={name.name}
      subtitle={
        name.type ? `${countText} · ${t(`types.${name.type}`)}` : countText
      }
      valueLabel={selectedOption?.title ?? name.name}
      sheetTitle={t('importReview.nameTitle', {name: name.name})}
      options={options}
      selectedValue={selectedValue}
      onSelect={value => onChoose(buildNameChoice(name, value))}
    />
  );
}
