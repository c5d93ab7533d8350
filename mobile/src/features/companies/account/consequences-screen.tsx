import type { UseMutationResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { ErrorNotice } from '../../../sync/components/error-notice';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Button } from '../../../ui/button';
import { IconBadge } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { Section } from '../../../ui/section';
import type { Tone } from '../../../ui/theme';

export interface Consequence {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
}

interface ConsequencesScreenProps {
  /** The screen's title and the button's label. */
  action: string;
  question: string;
  consequences: Consequence[];
  mutation: UseMutationResult<object, Error, void>;
}

/** Spells out an action that cannot be undone, and asks once more before it runs. */
export function ConsequencesScreen({
  action,
  question,
  consequences,
  mutation,
}: ConsequencesScreenProps): ReactNode {
  const { dialogs } = useDependencies();
  const offlineReason = useOfflineReason('continue');

  async function confirmAction(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: question,
      message: 'You cannot undo this.',
      confirmLabel: action,
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <StackScreen
      title={action}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={action}
            variant="danger"
            isLoading={mutation.isPending}
            disabledReason={offlineReason}
            onPress={() => void confirmAction()}
          />
        </>
      }
    >
      <ScrollContent>
        <Section title="What happens">
          {consequences.map(({ icon, tone, title, text }) => (
            <ListRow
              key={title}
              leading={<IconBadge icon={icon} tone={tone} />}
              title={title}
              subtitle={text}
            />
          ))}
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
