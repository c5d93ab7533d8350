import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';

/** The coordinate space of a proof's signature path. */
export const SIGNATURE_SIZE = { width: 300, height: 120 };

/** Fills its parent. */
export function SignatureDrawing({ path }: { path: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}>
      <Path
        d={path}
        fill="none"
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
