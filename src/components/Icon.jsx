import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from './theme';

/** Decoration only: whatever an icon says is also in words. */
export function Icon({ name, size = 20, tone = 'ink' }) {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
