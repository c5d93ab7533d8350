import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMember } from '../../sync/use-session';
import { createTabOptions, TabBar } from '../../ui/screen/tab-bar';
import { useDeliveryCounts } from '../deliveries/use-delivery-counts';
import { getRouteAccess } from './route-access';

/** The first tab that the guards allow is the role's home. */
export function TabLayout(): ReactNode {
  const { isShipper, isCarrierOffice, isOffice, isDriver } = getRouteAccess(useMember());
  const requestCount = useDeliveryCounts({ enabled: isCarrierOffice })?.requested;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Protected guard={isShipper}>
        <Tabs.Screen name="deliveries" options={createTabOptions('Deliveries', Package)} />
        <Tabs.Screen name="map" options={createTabOptions('Map', MapIcon)} />
      </Tabs.Protected>
      <Tabs.Protected guard={isCarrierOffice}>
        <Tabs.Screen name="requests" options={createTabOptions('Requests', Inbox, requestCount)} />
        <Tabs.Screen name="fleet" options={createTabOptions('Fleet', Truck)} />
        <Tabs.Screen name="jobs" options={createTabOptions('Jobs', Route)} />
      </Tabs.Protected>
      <Tabs.Protected guard={isOffice}>
        <Tabs.Screen name="invoices" options={createTabOptions('Invoices', ReceiptText)} />
      </Tabs.Protected>
      <Tabs.Protected guard={isDriver}>
        <Tabs.Screen name="today" options={createTabOptions('Drive', Navigation)} />
      </Tabs.Protected>
      <Tabs.Protected guard={isShipper}>
        <Tabs.Screen name="account" options={createTabOptions('Account', CircleUser)} />
      </Tabs.Protected>
    </Tabs>
  );
}

/** A driver has a single tab, so the bar is replaced by its safe area. */
function renderTabBar(props: BottomTabBarProps): ReactNode {
  return props.state.routes.length > 1 ? (
    <TabBar {...props} />
  ) : (
    <View style={{ height: props.insets.bottom }} />
  );
}
