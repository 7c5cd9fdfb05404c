import {useAppTheme} from '../../styles/theme';
import {Icon, type IconName} from '../common/Icon';
import {ListRow} from '../layout/ListRow';

interface RadioRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({isSelected, ...rowProps}: RadioRowProps) {
  const {colors} = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? colors.primary : colors.outlineStrong}
          size={24}
        />
      }
    />
  );
}
