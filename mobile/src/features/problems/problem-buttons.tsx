import { PROBLEM_LABELS, type ProblemType, problemTypeSchema } from '@fleetbook/domain/problems/problems.schemas';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';

import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PROBLEM_ICONS } from './problem-icons';

/** High enough for a gloved thumb, and low enough for five on a small phone. */
const BUTTON_HEIGHT = 60;

interface ProblemButtonsProps {
  isDisabled: boolean;
  onPress: (type: ProblemType) => void;
}

export function ProblemButtons({ isDisabled, onPress }: ProblemButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {problemTypeSchema.options.map((type) => (
        <Touchable
          key={type}
          aria-label={`Report: ${PROBLEM_LABELS[type]}`}
          disabled={isDisabled}
          onPress={() => onPress(type)}
          style={styles.button}
        >
          <Icon icon={PROBLEM_ICONS[type]} size={24} />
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
