import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconText } from '../icon';
import { ColumnGrid } from '../layout';
import { ScrollIntoViewContext } from '../screen/scroll-into-view';
import { Text } from '../text';
import { useAnnouncement } from '../use-announcement';
import { useFieldFeedback, type FieldFeedback } from './form-context';

export interface FieldLabelProps {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string | undefined;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Replaces `label` for screen readers when several fields share it, such as "Pickup from". */
  accessibilityLabel?: string;
}

interface FieldFrameProps extends FieldLabelProps, Partial<FieldFeedback> {
  children: ReactNode;
}

/** The label above a control and the error or hint below it. After a submission, an error scrolls into view. */
export function FieldFrame({
  label,
  hint,
  isLabelHidden = false,
  error,
  submissionNumber = 0,
  children,
}: FieldFrameProps): ReactElement {
  const frameRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);

  const revealError = useEffectEvent(() => {
    if (error !== undefined && frameRef.current !== null) {
      scrollIntoView?.(frameRef.current);
    }
  });
  useEffect(() => {
    if (submissionNumber > 0) {
      revealError();
    }
  }, [submissionNumber]);
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {!isLabelHidden && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <View role="alert" style={styles.message}>
          <IconText icon={CircleAlert} text={error} tone="danger" />
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.message}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Gives any control the label, error and scrolling of the enclosing AppField. */
export function CustomField(props: FieldLabelProps & { children: ReactNode }): ReactElement {
  return <FieldFrame {...props} {...useFieldFeedback()} />;
}

/** Puts fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children, weights }: { children: ReactNode; weights?: number[] }): ReactElement {
  return (
    <ColumnGrid minColumnWidth={weights ? 96 : 140} weights={weights} rowGap="md">
      {children}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  message: { marginTop: 2 },
});
