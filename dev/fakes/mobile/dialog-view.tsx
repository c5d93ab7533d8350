import type { ActionListOptions } from '@fleetbook/mobile/src/ports/dialogs';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

export interface FakeDialog extends ActionListOptions {
  type: 'alert' | 'actionList';
  message?: string;
  cancelLabel: string;
}

interface DialogViewProps {
  dialog: FakeDialog;
  onAnswer: (value: string | null) => void;
}

export function DialogView({ dialog, onAnswer }: DialogViewProps): ReactElement {
  return (
    <View testID="dialog">
      <Text>{dialog.title}</Text>
      <Text>{dialog.message}</Text>
      {[...dialog.actions, { value: null, label: dialog.cancelLabel }].map(({ value, label }) => (
        <Pressable key={label} role="button" onPress={() => onAnswer(value)}>
          <Text>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
