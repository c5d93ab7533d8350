import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text, useLineHeight } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';

const OUTCOMES = {
  match: { icon: CircleCheck, tone: 'success' },
  mismatch: { icon: TriangleAlert, tone: 'warning' },
  unknown: { icon: CircleQuestionMark, tone: 'secondary' },
  extra: { icon: CirclePlus, tone: 'secondary' },
} as const;

export interface Finding {
  outcome: keyof typeof OUTCOMES;
  title: string;
  detail?: string;
}

/** The findings about one invoice line. */
export function CheckRow({ findings }: { findings: Finding[] }): ReactElement {
  const titleHeight = useLineHeight('bodyMedium');
  return (
    <Column style={{ paddingVertical: spacing.md }}>
      {findings.map(({ outcome, title, detail }) => (
        <Row key={title} align="flex-start" gap="md">
          <Row style={{ height: titleHeight }}>
            <Icon {...OUTCOMES[outcome]} />
          </Row>
          <Column fill gap="none">
            <Text variant="bodyMedium" tone={outcome === 'mismatch' ? 'warning' : 'primary'}>
              {title}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" tone="secondary">
                {detail}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}
