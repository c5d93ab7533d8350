import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/notice';

export function OfflineBanner({ text = 'Showing saved data.' }: { text?: string }): ReactNode {
  return <Notice isInline tone="warning" icon={CloudOff} title="Offline." text={text} />;
}
