import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import type { DatePicker } from '../../ports/date-picker';
import { Button, ButtonRow } from '../../ui/button';
import { createDatePrompts, type DatePrompt } from '../../ui/prompts/date-prompts';
import { PromptSheet } from '../../ui/prompts/prompt-sheet';
import { useTheme } from '../../ui/theme';
import { formatWallClock, parseWallClock, PICKER_TIME_ZONE } from './wall-clock';

export function createIosDatePicker(): DatePicker {
  const { store, pickDate, pickDateTime } = createDatePrompts();

  function Host(): ReactElement | null {
    const prompt = useStore(store);
    return prompt && <DatePickerSheet key={prompt.id} prompt={prompt} />;
  }

  return { Host, pickDate, pickDateTime };
}

function DatePickerSheet({ prompt: { options, answer } }: { prompt: DatePrompt }): ReactElement {
  const { title, initialValue, minimumDate, maximumDate, hasTime } = options;
  const { colors } = useTheme();
  const [date, setDate] = useState(() => parseWallClock(initialValue));
  const dateTime = formatWallClock(date);

  // A Modal at the root cannot be presented while a modal screen is; this overlay can.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <PromptSheet title={title} onDismiss={() => answer(null)}>
        <View style={{ alignItems: 'center' }}>
          <DateTimePicker
            mode={hasTime ? 'datetime' : 'date'}
            // The inline calendar edits its time in a popover, which would open behind the overlay.
            display={hasTime ? 'spinner' : 'inline'}
            value={date}
            timeZoneName={PICKER_TIME_ZONE}
            minimumDate={minimumDate === undefined ? undefined : parseWallClock(minimumDate)}
            maximumDate={maximumDate === undefined ? undefined : parseWallClock(`${maximumDate}T23:59`)}
            accentColor={colors.accent}
            onValueChange={(_event, value) => setDate(value)}
          />
        </View>
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={() => answer(null)} />
          <Button
            label="Done"
            onPress={() => answer(hasTime ? dateTime : dateTime.slice(0, 'YYYY-MM-DD'.length))}
          />
        </ButtonRow>
      </PromptSheet>
    </FullWindowOverlay>
  );
}
