import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {ToggleIndicator} from './ToggleIndicator';

interface SwitchCardProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchCard({isOn, onChange, ...texts}: SwitchCardProps) {
  return (
    <ListGroup>
      <ListRow
        {...texts}
        role="switch"
        aria-checked={isOn}
        trailing={<ToggleIndicator isOn={isOn} />}
        onPress={() => onChange(!isOn)}
      />
    </ListGroup>
  );
}
