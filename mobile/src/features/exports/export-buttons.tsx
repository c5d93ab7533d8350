import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function ImportExportButton(): ReactElement {
  const { dialogs } = useDependencies();

  async function chooseAction(): Promise<void> {
    const path = await dialogs.chooseAction({
      title: 'Spreadsheets',
      actions: [
        { value: '/imports/new', label: 'Import deliveries' },
        { value: '/export', label: 'Export as CSV' },
      ],
    });
    if (path) router.push(path);
  }

  return <IconButton icon={FileSpreadsheet} label="Import or export" onPress={() => void chooseAction()} />;
}

export function ExportInvoicesButton(): ReactElement {
  return (
    <IconButton
      icon={FileSpreadsheet}
      label="Export as CSV"
      onPress={() => router.push('/export?resource=invoices')}
    />
  );
}

/** Heads a list, because the header of Jobs has no room for a fourth button. */
export function ExportJobsRow(): ReactElement {
  return (
    <Section>
      <ListRow icon={FileSpreadsheet} title="Export as CSV" onPress={() => router.push('/export')} />
    </Section>
  );
}
