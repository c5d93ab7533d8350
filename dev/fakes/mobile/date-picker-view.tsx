import { dateSchema } from '@fleetbook/domain/common/common.schemas';
import { Button, ButtonRow } from '@fleetbook/mobile/src/ui/button';
import type { DatePrompt } from '@fleetbook/mobile/src/ui/prompts/date-prompts';
import { PromptSheet } from '@fleetbook/mobile/src/ui/prompts/prompt-sheet';
import { Text } from '@fleetbook/mobile/src/ui/text';
import { createStyles } from '@fleetbook/mobile/src/ui/theme';
import { typography } from '@fleetbook/mobile/src/ui/tokens';
import { type ReactElement, useState } from 'react';
import { Modal, TextInput, View } from 'react-native';

import { MonthCalendar } from './month-calendar';

const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;

export function DatePickerView({ prompt: { options, answer } }: { prompt: DatePrompt }): ReactElement {
  const { title, initialValue, minimumDate, maximumDate, hasTime } = options;
  const styles = useStyles();
  const [initialDate = '', initialTime = '00:00'] = initialValue.split('T');
  const [date, setDate] = useState(initialDate);
  const [time, setTime] = useState(initialTime);

  function isSelectable(day: string): boolean {
    return dateSchema.safeParse(day).success && day >= (minimumDate ?? day) && day <= (maximumDate ?? day);
  }

  function getDisabledReason(): string | undefined {
    if (!isSelectable(date)) return 'Choose an available day';
    return TIME_PATTERN.test(time) ? undefined : 'Enter a time, such as 08:30';
  }

  function confirmValue(): void {
    answer(hasTime ? `${date}T${time.replace(TIME_PATTERN, '$1:$2').padStart(5, '0')}` : date);
  }

  return (
    <Modal transparent aria-label={title} testID="date-picker" onRequestClose={() => answer(null)}>
      <PromptSheet title={title} onDismiss={() => answer(null)}>
        <MonthCalendar
          initialDate={initialDate}
          selectedDate={date}
          isSelectable={isSelectable}
          onSelect={setDate}
        />
        <View style={styles.fields}>
          <Field label="Date" value={date} onChange={setDate} />
          {hasTime && <Field label="Time" value={time} onChange={setTime} />}
        </View>
        <ButtonRow disabledReason={getDisabledReason()}>
          <Button label="Cancel" variant="secondary" onPress={() => answer(null)} />
          <Button label="Done" isDisabled={getDisabledReason() !== undefined} onPress={confirmValue} />
        </ButtonRow>
      </PromptSheet>
    </Modal>
  );
}

interface FieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

function Field({ label, value, onChange }: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        selectTextOnFocus
        style={styles.input}
        value={value}
        onChangeText={onChange}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1, gap: spacing.xs },
  input: {
    ...typography.body,
    height: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    color: colors.text,
  },
}));
