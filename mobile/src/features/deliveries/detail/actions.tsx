import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { useIsOffline, useOfflineReason } from '../../../sync/use-is-offline';
import { IconButton } from '../../../ui/icon-button';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { DetailSection } from './detail-section';

export interface DeliveryAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isPending?: boolean;
  run: () => void;
}

export function ActionRows({ actions }: { actions: DeliveryAction[] }): ReactElement | null {
  const offlineReason = useOfflineReason('make changes');
  if (actions.length === 0) return null;

  return (
    <DetailSection title="Manage">
      {offlineReason !== undefined && (
        <Text variant="caption" tone="secondary">
          {offlineReason}
        </Text>
      )}
      <Column gap="none">
        {actions.map(({ label, description, icon, isDestructive, isPending, run }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            titleTone={isDestructive ? 'danger' : 'primary'}
            subtitle={description}
            trailing={isPending ? <Spinner label="Saving" /> : undefined}
            hasChevron={false}
            isDisabled={offlineReason !== undefined || isPending}
            onPress={run}
          />
        ))}
      </Column>
    </DetailSection>
  );
}

/** The same actions as the rows, without scrolling to the end of the sheet. */
export function ActionMenuButton({
  title,
  actions,
}: {
  title: string;
  actions: DeliveryAction[];
}): ReactElement | null {
  const { dialogs } = useDependencies();
  const isOffline = useIsOffline();
  if (actions.length === 0) return null;

  async function chooseAction(): Promise<void> {
    const chosenLabel = await dialogs.chooseAction({
      title,
      actions: actions.map(({ label, isDestructive }) => ({ value: label, label, isDestructive })),
    });
    actions.find(({ label }) => label === chosenLabel)?.run();
  }

  return (
    <IconButton
      icon={Ellipsis}
      label="More actions"
      variant="floating"
      isLoading={actions.some(({ isPending }) => isPending)}
      isDisabled={isOffline}
      onPress={() => void chooseAction()}
    />
  );
}
