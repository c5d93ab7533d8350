import type { ReactElement, ReactNode } from 'react';

import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { StatusHeader, type StatusHeaderProps } from '../status-header';

export const CHECKOUT_TITLE = 'Pay by card';

interface OutcomeScreenProps extends StatusHeaderProps {
  footer: ReactNode;
  children?: ReactNode;
}

/** The checkout while it shows no card form. */
export function OutcomeScreen({ footer, children, ...headerProps }: OutcomeScreenProps): ReactElement {
  return (
    <StackScreen title={CHECKOUT_TITLE} footer={footer}>
      <ScrollContent>
        <StatusHeader {...headerProps} />
        {children}
      </ScrollContent>
    </StackScreen>
  );
}
