import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SplitRow } from './layout';
import { Text } from './text';

interface KeyValueRowProps {
  label: string;
  /** Text, or an element such as a Plate or Pill. */
  value: ReactNode;
  /** A second line under the label, such as "1.5 h × €30.00". */
  detail?: string;
  /** `item` is an invoice line and `total` its sum. */
  variant?: 'plain' | 'item' | 'total';
}

const LABEL_VARIANTS = { plain: 'body', item: 'bodyMedium', total: 'bodyStrong' } as const;

export function KeyValueRow({ label, value, detail, variant = 'plain' }: KeyValueRowProps): ReactElement {
  return (
    <SplitRow accessible align="flex-start">
      <Column gap="none" style={variant === 'item' ? styles.itemLabel : styles.label}>
        <Text variant={LABEL_VARIANTS[variant]} tone={variant === 'plain' ? 'secondary' : 'primary'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="secondary" tabular>
            {detail}
          </Text>
        )}
      </Column>
      {typeof value === 'string' ? (
        <Text
          variant={variant === 'total' ? 'bodyStrong' : 'bodyMedium'}
          tabular={variant !== 'plain'}
          style={variant !== 'plain' && styles.amount}
        >
          {value}
        </Text>
      ) : (
        value
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  // An amount on a line of its own stays in the column of amounts.
  amount: { marginLeft: 'auto' },
  itemLabel: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
