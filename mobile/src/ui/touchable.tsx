import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's pressed state. Its role is `button` unless another is given. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

interface RadioTouchableProps extends TouchableProps {
  isSelected: boolean;
}

/** One option of a `radiogroup`. */
export function RadioTouchable({ isSelected, ...touchableProps }: RadioTouchableProps): ReactElement {
  return <Touchable role="radio" aria-checked={isSelected} {...touchableProps} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
