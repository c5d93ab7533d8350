import type { ReactNode } from 'react';

import { navigateBack } from '../../ui/screen/back-button';
import { MessageScreen } from '../../ui/screen/message-screen';

export function NotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      illustration="map"
      title="This link leads nowhere"
      text="It may be incomplete, or meant for a newer version of Fleetbook."
      action={{ label: 'Back to Fleetbook', onPress: navigateBack }}
    />
  );
}
