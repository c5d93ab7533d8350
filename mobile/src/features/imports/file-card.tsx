import type { Import } from '@fleetbook/domain/imports/imports.schemas';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { IconBadge } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text, useIsTextLarge } from '../../ui/text';
import { createStyles } from '../../ui/theme';

/** The file's name, with the progress of the check or its outcome. */
export function FileCard({ deliveryImport }: { deliveryImport: Import }): ReactElement {
  const { fileName, rowCount, rowCountByState, ignoredColumns, ignoredSheets } = deliveryImport;
  const { formatCount, formatNumber } = useFormatter();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isChecking = rowCountByState.unchecked > 0;
  const checkedCount = rowCount - rowCountByState.unchecked;
  const shownCount = isChecking ? checkedCount : rowCountByState.ready;
  const status = `${formatNumber(shownCount)} of ${formatCount(rowCount, 'row')} ${isChecking ? 'checked' : 'ready'}`;

  return (
    <Card>
      <Row gap="md">
        {!isTextLarge && <IconBadge icon={FileSpreadsheet} tone="accent" />}
        <Column fill gap="none">
          <Text variant="bodyStrong" tabular>
            {status}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {fileName}
          </Text>
        </Column>
      </Row>
      {isChecking && (
        <View
          accessible
          role="progressbar"
          aria-label="Checking rows"
          aria-valuemin={0}
          aria-valuemax={rowCount}
          aria-valuenow={checkedCount}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(100 * checkedCount) / rowCount}%` }]} />
        </View>
      )}
      {ignoredColumns.length > 0 && (
        <Text variant="caption" tone="secondary">
          Columns not imported: {ignoredColumns.join(', ')}
        </Text>
      )}
      {ignoredSheets.length > 0 && (
        <Text variant="caption" tone="warning">
          Only the first sheet with deliveries is read. Not imported: {ignoredSheets.join(', ')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, textColors }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: radii.full, backgroundColor: textColors.accent },
}));
