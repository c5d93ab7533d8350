import type { CardBrand } from '@fleetbook/domain/payments/card';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import { Icon } from '../../../ui/icon';
import { fontFamilies } from '../../../ui/tokens';

// A brand's colours are the same in both themes.
const LETTERING_BY_BRAND: Record<string, { text: string; color: string }> = {
  Visa: { text: 'VISA', color: '#1434CB' },
  'American Express': { text: 'AMEX', color: '#006FCF' },
};
const DEFAULT_COLOR = '#2A3345';

export function CardBrandMark({ brand }: { brand: CardBrand | undefined }): ReactElement {
  if (brand === undefined) return <Icon icon={CreditCard} tone="secondary" />;

  const { text, color } = LETTERING_BY_BRAND[brand.name] ?? {
    text: brand.name.slice(0, 4).toUpperCase(),
    color: DEFAULT_COLOR,
  };
  return (
    <View accessible role="img" aria-label={brand.name}>
      <Svg width={38} height={24} viewBox="0 0 38 24">
        <Rect width={38} height={24} rx={4} fill={color} />
        {brand.name === 'Mastercard' ? (
          <>
            <Circle cx={14.5} cy={12} r={7.5} fill="#EB001B" />
            <Circle cx={23.5} cy={12} r={7.5} fill="#F79E1B" />
            <Path d="M19 6a7.5 7.5 0 0 1 0 12a7.5 7.5 0 0 1 0-12z" fill="#FF5F00" />
          </>
        ) : (
          <Text
            x={19}
            y={15.8}
            textAnchor="middle"
            fontFamily={fontFamilies.bold}
            fontSize={10.5}
            fill="#FFFFFF"
          >
            {text}
          </Text>
        )}
      </Svg>
    </View>
  );
}
