import { Flex, Text, Tooltip } from '@radix-ui/themes';
import Big from 'big.js';
import type { Schemas } from '@/core/api';
import { format } from '../../utils/format';
import styles from './overview.module.css';

type Day = Schemas['DayFigures'];

const SERIES = [
  { field: 'liteVolume', label: 'Lite', className: styles.lite },
  { field: 'proVolume', label: 'Pro', className: styles.pro },
] as const;

export function getVolume(day: Day): Big {
  return Big(day.liteVolume).plus(day.proVolume);
}

/** Formats the UTC calendar date, whatever the browser's time zone. */
function formatDay({ startsAt }: Day): string {
  return format.shortDate(startsAt.replace('Z', ''));
}

function describeDay(day: Day): string {
  const volumes = SERIES.map(({ field, label }) => `${label} ${format.fiat(day[field])}`);
  return `${formatDay(day)}: ${volumes.join(', ')}, fees ${format.fiat(day.fees)}`;
}

export function VolumeChart({ days }: { days: Day[] }) {
  const maxVolume = Math.max(...days.map((day) => getVolume(day).toNumber()));
  return (
    <>
      <Flex align="center" gap="4">
        {SERIES.map(({ label, className }) => (
          <Flex key={label} align="center" gap="2">
            <span className={`${styles.swatch} ${className}`} />
            <Text size="2">{label}</Text>
          </Flex>
        ))}
        <Text size="2" color="gray" ml="auto">
          Highest day {format.fiat(maxVolume)}
        </Text>
      </Flex>
      <ol className={styles.chart}>
        {days.map((day) => (
          <Tooltip key={day.startsAt} content={describeDay(day)}>
            <li className={styles.day} aria-label={describeDay(day)}>
              <div className={styles.bar}>
                {SERIES.map(({ field, className }) => (
                  <div
                    key={field}
                    className={className}
                    style={{ height: `${(100 * Number(day[field])) / (maxVolume || 1)}%` }}
                  />
                ))}
              </div>
              <Text size="1" color="gray">
                {formatDay(day)}
              </Text>
            </li>
          </Tooltip>
        ))}
      </ol>
    </>
  );
}
