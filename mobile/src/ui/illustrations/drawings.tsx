import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { Colors } from '../tokens';

// Each drawing fits a 200 × 120 view box and inherits its outline and surface fill from Illustration.
type Drawing = (colors: Colors) => ReactElement;

export const DRAWINGS = {
  truck: (colors) => (
    <>
      <Path d="M12 48h16M4 60h24M16 72h12" stroke={colors.accent} />
      <Rect x={38} y={32} width={86} height={54} rx={6} />
      <Path d="M124 48h22l17 20v18h-39z" fill={colors.brand} />
      <Path d="M132 55h11l10 12h-21z" fill={colors.onBrand} stroke="none" />
      <Circle cx={62} cy={89} r={9} />
      <Circle cx={142} cy={89} r={9} />
    </>
  ),
  inbox: (colors) => (
    <>
      <Path d="M50 64l14-26h72l14 26" />
      <Rect x={74} y={20} width={52} height={56} rx={5} />
      <Path d="M84 34h32M84 44h32M84 54h18" stroke={colors.accent} />
      <Path d="M50 64h26l7 12h34l7-12h26v26a7 7 0 0 1-7 7H57a7 7 0 0 1-7-7z" fill={colors.brand} />
    </>
  ),
  map: (colors) => (
    <>
      <Path d="M44 42l37-10 38 10 37-10v55l-37 10-38-10-37 10z" />
      <Path d="M81 32v55M119 42v55" fill="none" />
      <Path d="M60 78c18-22 32 4 58-6" fill="none" stroke={colors.accent} strokeDasharray="1 6" />
      <Path d="M126 68c-11-12-17-20-17-29a17 17 0 0 1 34 0c0 9-6 17-17 29z" fill={colors.brand} />
      <Circle cx={126} cy={39} r={6} fill={colors.onBrand} stroke="none" />
    </>
  ),
  invoice: (colors) => (
    <>
      <Path d="M64 24a6 6 0 0 1 6-6h54a6 6 0 0 1 6 6v73l-11-7-11 7-11-7-11 7-11-7-11 7z" />
      <Path d="M76 34h22" />
      <Path d="M76 48h42M76 58h42M76 68h24" stroke={colors.accent} />
      <Circle cx={134} cy={78} r={18} fill={colors.brand} />
      <Path d="M126 78l6 6 11-12" fill="none" stroke={colors.onBrand} strokeWidth={3} />
    </>
  ),
  search: (colors) => (
    <>
      <Rect x={46} y={24} width={84} height={66} rx={7} />
      <Path d="M58 40h38M58 54h24M58 68h20" stroke={colors.accent} />
      <Path d="M140 79l15 15" strokeWidth={7} />
      <Circle cx={124} cy={62} r={24} fill={colors.brand} />
      <Circle cx={124} cy={62} r={15} fill={colors.onBrand} stroke="none" />
    </>
  ),
  people: (colors) => (
    <>
      <Circle cx={124} cy={44} r={13} />
      <Path d="M98 97v-8a26 24 0 0 1 52 0v8z" />
      <Circle cx={82} cy={38} r={16} />
      <Path d="M50 97v-8a32 27 0 0 1 64 0v8z" fill={colors.brand} />
      <Path d="M74 72l8 8 8-8" fill="none" stroke={colors.onBrand} />
    </>
  ),
  offline: (colors) => (
    <>
      <Path d="M66 84a20 20 0 0 1-2-40 30 30 0 0 1 57-7 24 24 0 0 1 13 47z" />
      <Circle cx={132} cy={78} r={18} fill={colors.brand} />
      <Path d="M126 72l12 12M138 72l-12 12" stroke={colors.onBrand} strokeWidth={3} />
    </>
  ),
  error: (colors) => (
    <>
      <Path d="M93 22h14l21 68H72z" fill={colors.brand} />
      <Path d="M87 42h26l4 13H83zM79.5 66h41l3.5 11H76z" fill={colors.onBrand} />
      <Rect x={60} y={88} width={80} height={9} rx={3} />
      <Path d="M62 34l-9-6M58 50H47M138 34l9-6M142 50h11" stroke={colors.accent} />
    </>
  ),
  gone: (colors) => (
    <>
      <Rect x={96} y={16} width={8} height={81} rx={3} />
      <Path d="M72 26h60l12 11-12 11H72z" fill={colors.brand} />
      <Path d="M84 37h36" stroke={colors.onBrand} />
      <Path d="M128 56H68L56 67l12 11h60z" />
      <Path d="M78 67h38" stroke={colors.accent} strokeDasharray="1 7" />
    </>
  ),
} satisfies Record<string, Drawing>;
