import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { formatTemperatureRange } from '@fleetbook/domain/deliveries/temperature-range';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';

import { IconText } from '../../ui/icon';

export function TemperatureLine({ delivery }: { delivery: Delivery }): ReactNode {
  const range = formatTemperatureRange(delivery);
  return range === undefined ? null : <IconText icon={Thermometer} tone="accent" text={`Keep at ${range}`} />;
}
