import {
  PROBLEM_LABELS,
  type ProblemType,
  problemTypeSchema,
} from '@fleetbook/domain/problems/problems.schemas';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useEffect, useState } from 'react';

import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text, useIsTextLarge } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PROBLEM_ICONS } from './problem-icons';

/** High enough for a gloved thumb, and low enough for five on a small phone. */
const BUTTON_HEIGHT = 60;
/** The buttons appear under the finger that opened the sheet, and a double tap must not send a report. */
const ACTIVATION_DELAY_MS = 400;

interface ProblemButtonsProps {
  isDisabled: boolean;
  onPress: (type: ProblemType) => void;
}

export function ProblemButtons({ isDisabled, onPress }: ProblemButtonsProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="sm">
      {problemTypeSchema.options.map((type) => (
        <Touchable
          key={type}
          aria-label={`Report: ${PROBLEM_LABELS[type]}`}
          disabled={isDisabled || !isActive}
          onPress={() => onPress(type)}
          style={styles.button}
        >
          {!isTextLarge && <Icon icon={PROBLEM_ICONS[type]} size={24} />}
          <Column fill>
            <Text variant="bodyStrong">{PROBLEM_LABELS[type]}</Text>
          </Column>
          <Icon icon={SendHorizontal} tone="accent" />
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
