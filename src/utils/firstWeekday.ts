// Unicode CLDR's `weekData`. Hermes has no `Intl.Locale`, which would supply it.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
  'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/** Returns the day on which a week starts in `region`, numbered as by `Date.getDay`. */
export function getFirstWeekday(region: string): number {
  if (SUNDAY_REGIONS.split(' ').includes(region)) return 0;
  return SATURDAY_REGIONS.split(' ').includes(region) ? 6 : 1;
}
