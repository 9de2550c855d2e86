import type { DaySummary } from '@muster/domain/attendance/schemas';
import {
  WEEKDAYS,
  addDays,
  getWeekday,
  listDates,
} from '@muster/domain/time/calendar';
import { containsDate } from '@muster/domain/time/date-range';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text/Text';
import { getCalendarRange } from '../../hooks/attendance/periods';
import type { Period } from '../../hooks/attendance/usePeriod';
import { useFormat } from '../../hooks/format/useFormat';
import { spacing } from '../../themes/metrics';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';
import { CalendarCell } from './CalendarCell';

interface MonthCalendarProps {
  period: Period;
  days: DaySummary[];
}

export function MonthCalendar({ period, days }: MonthCalendarProps) {
  const { formatWeekday } = useFormat();
  const initials = WEEKDAYS.map(weekday => formatWeekday(weekday, 'initial'));
  const { from, to } = getCalendarRange(period.date);
  const mondays = listDates(from, to).filter(
    date => getWeekday(date) === 'mon',
  );

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {initials.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.column}
          >
            {initial}
          </Text>
        ))}
      </View>
      {mondays.map(monday => (
        <View key={monday} style={styles.week}>
          {listDates(monday, addDays(monday, 6)).map(date => (
            <View key={date} style={styles.column}>
              {containsDate(period.range, date) && (
                <CalendarCell
                  date={date}
                  day={days.find(day => day.date === date)}
                  isUpcoming={date > period.latestDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need most of the card's padding on a narrow phone.
  calendar: { marginHorizontal: -spacing.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
