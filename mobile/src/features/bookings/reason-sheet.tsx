import type { ReactElement } from 'react';
import type { z } from 'zod';

import { useDependencies } from '../../ports/dependencies';
import { describeError } from '../../sync/describe-error';
import { Chips } from '../../ui/chips';
import { useAppForm } from '../../ui/form/use-app-form';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/screen/sheet';

interface ReasonSheetProps<Input> {
  title: string;
  subtitle: string;
  label: string;
  hint: string;
  /** Common reasons, which fill the field with one tap. */
  suggestions: readonly string[];
  submitLabel: string;
  disabledReason: string | undefined;
  /** Validates `{ reason }`. */
  schema: z.ZodType<Input>;
  onSubmit: (input: Input) => Promise<void>;
  onClose: () => void;
}

/** Asks for the reason of an action that ends a booking. */
export function ReasonSheet<Input>(props: ReasonSheetProps<Input>): ReactElement {
  const { dialogs } = useDependencies();
  const { suggestions, schema, onSubmit, onClose } = props;
  const form = useAppForm({ defaultValues: { reason: '' }, schema, describeError, onSubmit });

  async function confirmClose(): Promise<void> {
    const reason = form.state.values.reason.trim();
    const canClose =
      reason === '' ||
      suggestions.includes(reason) ||
      (await dialogs.confirm({
        title: 'Discard what you wrote?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <form.AppForm>
      <Sheet
        isOpen
        title={props.title}
        subtitle={props.subtitle}
        onClose={() => void confirmClose()}
        footer={
          <form.SubmitButton
            label={props.submitLabel}
            variant="danger"
            disabledReason={props.disabledReason}
          />
        }
      >
        <form.AppField name="reason">
          {(field) => (
            <Column>
              <Chips
                label="Common reasons"
                options={suggestions.map((text) => ({ value: text, label: text }))}
                value={field.state.value}
                onChange={field.handleChange}
              />
              <field.TextField label={props.label} hint={props.hint} multiline />
            </Column>
          )}
        </form.AppField>
      </Sheet>
    </form.AppForm>
  );
}
