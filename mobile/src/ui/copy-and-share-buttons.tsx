import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { useDependencies } from '../ports/dependencies';
import { Button, ButtonRow } from './button';
import { useAnnouncement } from './use-announcement';

interface CopyAndShareButtonsProps {
  copyText: string;
  /** What a screen reader says after Copy. */
  copyAnnouncement: string;
  shareText: string;
  shareLabel: string;
}

export function CopyAndShareButtons({
  copyText,
  copyAnnouncement,
  shareText,
  shareLabel,
}: CopyAndShareButtonsProps): ReactElement {
  const { clipboard, haptics, sharing } = useDependencies();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? copyAnnouncement : undefined);

  async function copyToClipboard(): Promise<void> {
    await clipboard.copyText(copyText);
    haptics.play('success');
    setIsCopied(true);
  }

  return (
    <ButtonRow>
      <Button
        label={isCopied ? 'Copied' : 'Copy'}
        icon={isCopied ? Check : Copy}
        variant="secondary"
        onPress={() => void copyToClipboard()}
      />
      <Button label={shareLabel} icon={Share} onPress={() => void sharing.shareText(shareText)} />
    </ButtonRow>
  );
}
