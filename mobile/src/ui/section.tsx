import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './card';
import { Column, Divider, SplitRow } from './layout';
import { Heading, Text } from './text';
import { createStyles } from './theme';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <SplitRow style={styles.title}>
      <Heading variant="captionStrong" tone="secondary">
        {title}
      </Heading>
    </SplitRow>
  );
}

interface SectionProps extends Partial<SectionTitleProps> {
  children: ReactNode;
  /** An explanation under the rows. */
  footnote?: string;
}

/** A card of rows with a divider between each two. */
export function Section({ title, footnote, children }: SectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  card: { gap: 2, paddingVertical: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
}));
