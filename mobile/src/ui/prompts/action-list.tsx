import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import type { ActionListOptions } from '../../ports/dialogs';
import { Button } from '../button';
import { Text } from '../text';
import { createStyles } from '../theme';
import { Touchable } from '../touchable';
import { PromptSheet } from './prompt-sheet';

interface ActionListProps extends ActionListOptions {
  onAnswer: (value: string | null) => void;
}

export function ActionList({ title, actions, onAnswer }: ActionListProps): ReactElement {
  const styles = useStyles();

  function dismissList(): void {
    onAnswer(null);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title ?? 'Actions'}
      testID="dialog"
      onRequestClose={dismissList}
    >
      <PromptSheet title={title} onDismiss={dismissList}>
        <View>
          {actions.map(({ value, label, isDestructive }, index) => (
            <Touchable
              key={value}
              aria-label={label}
              style={[styles.action, index > 0 && styles.dividedAction]}
              onPress={() => onAnswer(value)}
            >
              <Text variant="bodyMedium" tone={isDestructive ? 'danger' : 'primary'}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
        <Button label="Close" variant="secondary" onPress={dismissList} />
      </PromptSheet>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  action: { minHeight: sizes.button, justifyContent: 'center', paddingVertical: spacing.sm },
  dividedAction: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
