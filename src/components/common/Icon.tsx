import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the surrounding control or text provides the accessible name. */
export function Icon({name, color, size = 20}: IconProps) {
  return (
    <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
  );
}
