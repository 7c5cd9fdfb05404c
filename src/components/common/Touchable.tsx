import type {ReactNode} from 'react';
import {TouchableRipple, type TouchableRippleProps} from 'react-native-paper';

export interface TouchableProps extends Omit<TouchableRippleProps, 'children'> {
  children: ReactNode;
}

/** The base of every control: a button role and the platform's press feedback. */
export function Touchable({children, ...rippleProps}: TouchableProps) {
  return (
    <TouchableRipple role="button" borderless {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
