import { SIGN_IN_CODE_LENGTH } from '@fleetbook/domain/auth/auth.schemas';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyles } from '../../ui/input';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

interface CodeInputProps {
  code: string;
  onChangeCode: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input lies over the boxes, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, onChangeCode, isInvalid }: CodeInputProps): ReactNode {
  const inputStyles = useInputStyles();
  const { scheme } = useTheme();

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.box,
              index === code.length && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <Text variant="price" tabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        // No maxLength: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', minHeight: 62, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: 1 },
});
