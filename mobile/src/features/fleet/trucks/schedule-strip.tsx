import { DAY_STATES, type DayState, type ScheduleDay } from '@fleetbook/domain/fleet/schedule.schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDependencies } from '../../../ports/dependencies';
import { getDateTimeFormat } from '../../../ui/format/intl-cache';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStyles, type TextTone } from '../../../ui/theme';
import { DAY_STATE_LABELS } from './day-states';

const TEXT_TONES: Record<DayState, TextTone> = { booked: 'onBrand', offered: 'success', free: 'secondary' };

/** One cell a day. Screen readers and large text get the same facts from the words that follow it. */
export function ScheduleStrip({ days }: { days: ScheduleDay[] }): ReactElement {
  const styles = useStyles();
  const { locale } = useDependencies().localization;
  const weekdayFormat = getDateTimeFormat(locale, { weekday: 'narrow', timeZone: 'UTC' });

  return (
    <View aria-hidden style={styles.strip}>
      {days.map(({ date, state }) => (
        <View key={date} style={styles.day}>
          <Text variant="small" tone="secondary" align="center" allowFontScaling={false}>
            {weekdayFormat.format(new Date(date))}
          </Text>
          <View style={[styles.cell, styles[state]]}>
            <Text variant="small" tone={TEXT_TONES[state]} allowFontScaling={false} style={styles.dayNumber}>
              {new Date(date).getUTCDate()}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function ScheduleLegend({ days }: { days: ScheduleDay[] }): ReactElement {
  const formatter = useFormatter();
  const counts = DAY_STATES.map((state) => ({
    state,
    dayCount: days.filter((day) => day.state === state).length,
  }));

  return (
    <Row wrap gap="md" style={{ rowGap: 2 }}>
      {counts
        .filter(({ dayCount }) => dayCount > 0)
        .map(({ state, dayCount }, index) => (
          <Row key={state} gap="xs">
            <DayStateSwatch state={state} />
            <Text variant="caption" tone="secondary">
              {index === 0 ? formatter.formatCount(dayCount, 'day') : dayCount}{' '}
              {DAY_STATE_LABELS[state].label.toLowerCase()}
            </Text>
          </Row>
        ))}
    </Row>
  );
}

export function DayStateSwatch({ state }: { state: DayState }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.swatch, styles[state]]} />;
}

// The states differ in fill and outline as well as in hue.
const useStyles = createStyles(({ colors, spacing }) => ({
  strip: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, gap: spacing.xs },
  cell: { height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 6, borderWidth: 1 },
  dayNumber: { fontSize: 11 },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1 },
  booked: { backgroundColor: colors.brand, borderColor: colors.brand },
  offered: { backgroundColor: colors.successTint, borderColor: colors.success },
  free: { backgroundColor: colors.surfaceMuted, borderColor: colors.divider },
}));
