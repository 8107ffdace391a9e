import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../styles/tokens';
import { Icon, type IconProps } from '../icon/Icon';
import { Touchable, type TouchableProps } from '../touchable/Touchable';

interface IconButtonProps extends IconProps, Omit<TouchableProps, 'children'> {
  /** The accessible name. */
  label: string;
}

export function IconButton({
  icon,
  size = 20,
  color,
  filled,
  label,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon icon={icon} size={size} color={color} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
