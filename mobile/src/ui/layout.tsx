import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type FlexStyle, type ViewProps } from 'react-native';

import { useTheme } from './theme';
import { spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...viewProps }: StackProps): ReactElement {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  const layoutStyle = {
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }): ReactElement {
  const rowStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column gap="sm" align="center" style={[rowStyle, style]} {...stackProps} />;
}

/** Puts children at opposite ends of a line, and the last one on its own line when they do not fit. */
export function SplitRow({ style, ...stackProps }: StackProps): ReactElement {
  return <Row wrap justify="space-between" style={[{ rowGap: spacing.xs }, style]} {...stackProps} />;
}

interface ColumnGridProps {
  children: ReactNode;
  /** The narrowest useful column at 100% text size. */
  minColumnWidth: number;
  /** The relative width of each column; equal by default. */
  weights?: readonly number[];
  rowGap?: keyof typeof spacing;
}

/** Puts children side by side, and stacks them on a narrow screen or with large text. */
export function ColumnGrid({
  children,
  minColumnWidth,
  weights,
  rowGap = 'sm',
}: ColumnGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-start" style={{ rowGap: spacing[rowGap] }}>
      {Children.map(children, (child, index) => {
        const flexBasis = minColumnWidth * (weights?.[index] ?? 1) * fontScale;
        // A `flexGrow` below 1, as a weight can be, would not fill a line that it has to itself.
        return child && <View style={{ flexGrow: flexBasis, flexShrink: 1, flexBasis }}>{child}</View>;
      })}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
