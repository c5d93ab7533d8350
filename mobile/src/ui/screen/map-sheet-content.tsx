import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { spacing } from '../tokens';
import { useBottomInset } from './use-bottom-inset';

function useSheetPadding(): ViewStyle {
  return { paddingHorizontal: spacing.xl, paddingBottom: useBottomInset() + spacing.xl };
}

export function MapSheetContent({ children }: { children: ReactNode }): ReactElement {
  const padding = useSheetPadding();
  return (
    <BottomSheetScrollView tabIndex={0}>
      <View style={[padding, { gap: spacing.lg }]}>{children}</View>
    </BottomSheetScrollView>
  );
}

interface MapSheetListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

export function MapSheetList<Item>(props: MapSheetListProps<Item>): ReactElement {
  const padding = useSheetPadding();
  return (
    <BottomSheetFlatList
      data={props.items}
      keyExtractor={props.getKey}
      renderItem={({ item }: { item: Item }) => props.renderItem(item)}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      contentContainerStyle={padding}
    />
  );
}
