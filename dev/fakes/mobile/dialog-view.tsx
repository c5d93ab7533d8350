import type { ActionListOptions } from '@fleetbook/mobile/src/ports/dialogs';
import { Button } from '@fleetbook/mobile/src/ui/button';
import { Column } from '@fleetbook/mobile/src/ui/layout';
import { ActionList } from '@fleetbook/mobile/src/ui/prompts/action-list';
import { Heading, Text } from '@fleetbook/mobile/src/ui/text';
import { createStyles } from '@fleetbook/mobile/src/ui/theme';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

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
  const styles = useStyles();
  if (dialog.type === 'actionList') return <ActionList {...dialog} onAnswer={onAnswer} />;

  return (
    <Modal transparent aria-label={dialog.title} testID="dialog" onRequestClose={() => onAnswer(null)}>
      <View style={styles.backdrop}>
        <View style={styles.card}>
          <Column gap="sm">
            <Heading>{dialog.title}</Heading>
            {dialog.message !== undefined && <Text tone="secondary">{dialog.message}</Text>}
          </Column>
          <Column gap="sm">
            {dialog.actions.map(({ value, label, isDestructive }) => (
              <Button
                key={value}
                label={label}
                size="medium"
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => onAnswer(value)}
              />
            ))}
            <Button
              label={dialog.cancelLabel}
              size="medium"
              variant="secondary"
              onPress={() => onAnswer(null)}
            />
          </Column>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.xxxl, backgroundColor: colors.backdrop },
  card: { gap: spacing.xl, padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.surface },
}));
