import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getCountry } from 'react-native-localize';
import { IconButton, Text } from '@/components';
import { getFirstWeekday, joinClasses, useFormatter, useIsShortWindow } from '@/utils';
import { getMonthStart, listCalendarWeeks, type Period } from '../period';

interface RangeCalendarProps {
  monthStart: number;
  /** The last day that can be selected. */
  today: number;
  period: Period | undefined;
  onChangeMonth: (monthStart: number) => void;
  onSelectDay: (day: number) => void;
}

export function RangeCalendar({
  monthStart,
  today,
  period,
  onChangeMonth,
  onSelectDay,
}: RangeCalendarProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const isShort = useIsShortWindow();
  const weeks = listCalendarWeeks(monthStart, getFirstWeekday(getCountry()));
  const monthName = format.month(monthStart);
  const nextMonthStart = getMonthStart(monthStart, 1);

  return (
    <View>
      <View className="-mr-2 flex-row items-center">
        <Text role="heading" variant="heading" className="flex-1">
          {monthName.charAt(0).toUpperCase() + monthName.slice(1)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('activity.period.previousMonth')}
          onPress={() => onChangeMonth(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('activity.period.nextMonth')}
          disabled={nextMonthStart > today}
          onPress={() => onChangeMonth(nextMonthStart)}
        />
      </View>
      <View aria-hidden className="flex-row py-1.5">
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" tone="muted" className="flex-1 text-center">
            {format.narrowWeekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className={joinClasses('flex-row', isShort ? 'h-10' : 'h-touch')}>
          {week.map((day) =>
            day >= monthStart && day < nextMonthStart ? (
              <DayCell
                key={day}
                day={day}
                period={period}
                disabled={day > today}
                onPress={() => onSelectDay(day)}
              />
            ) : (
              <View key={day} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  day: number;
  period: Period | undefined;
  disabled: boolean;
  onPress: () => void;
}

function DayCell({ day, period, disabled, onPress }: DayCellProps) {
  const format = useFormatter();
  const isSelected = period !== undefined && day >= period.firstDay && day <= period.lastDay;
  const isFirst = day === period?.firstDay;
  const isLast = day === period?.lastDay;
  const isBoundary = isFirst || isLast;

  return (
    <Pressable
      role="button"
      aria-label={format.date(day)}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={joinClasses(
        'flex-1 items-center justify-center active:opacity-60',
        disabled && 'opacity-30',
      )}
    >
      {isSelected && (
        <View
          className={joinClasses(
            'absolute h-9 bg-brand/tint',
            isFirst ? 'left-1/2' : 'left-0',
            isLast ? 'right-1/2' : 'right-0',
          )}
        />
      )}
      <View
        className={joinClasses(
          'h-9 w-9 items-center justify-center rounded-full',
          isBoundary ? 'bg-brand' : 'bg-brand/0',
        )}
      >
        <Text
          weight={isBoundary ? 'semibold' : 'regular'}
          tone={isBoundary ? 'on-brand' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {new Date(day).getDate()}
        </Text>
      </View>
    </Pressable>
  );
}
