import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles } from './theme';

/** A vehicle's number plate. */
export function Plate({ plate }: { plate: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.plate}>
        <Text variant="pill" style={styles.text}>
          {plate}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexDirection: 'row', flexShrink: 1 },
  plate: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 5,
  },
  text: { fontSize: 12, letterSpacing: 0.3 },
}));
