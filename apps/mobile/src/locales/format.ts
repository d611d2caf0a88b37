import moment, { type MomentInput } from 'moment';

import { i18n } from './i18n';

const USD_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

const TOKEN_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** `$1,204.50`. A positive amount that would round to zero is `<$0.01`. */
export function formatUsd(amountUsd: number): string {
  return amountUsd > 0 && amountUsd < 0.005 ? `<${USD_FORMAT.format(0.01)}` : USD_FORMAT.format(amountUsd);
}

/** `20,000` */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** `950`, `21.0K`, `96.4M`. Hermes on iOS does not support Intl's compact notation. */
export function formatTokenCount(tokenCount: number): string {
  // The factor moves 999,950 and above to the next unit, where it would otherwise round to `1000.0K`.
  const unit = TOKEN_UNITS.find(({ size }) => tokenCount >= size * 0.99995);
  return unit ? `${(tokenCount / unit.size).toFixed(1)}${unit.suffix}` : String(Math.round(tokenCount));
}

/** `3 hours ago`, or `just now` for the last minute and for a time ahead of this device's clock. */
export function formatTimeAgo(time: MomentInput): string {
  const now = moment();
  return now.diff(time, 'minutes') < 1 ? i18n.t('justNow') : moment(time).from(now);
}

/** `Today at 9:00 AM`, `Tuesday at 9:00 AM` or `Mar 4, 2027 9:00 AM`. */
export function formatDateTime(time: MomentInput): string {
  return moment(time).calendar({ sameElse: 'lll' });
}

/** `40 s`, `12 min`, `1 h 5 min` or `3 d`. */
export function formatDuration(durationMs: number): string {
  const duration = moment.duration(Math.max(0, durationMs));
  const [hours, minutes, seconds] = [duration.hours(), duration.minutes(), duration.seconds()];
  if (duration.asDays() >= 1) {
    return i18n.t('duration.days', { days: Math.floor(duration.asDays()) });
  }
  if (hours > 0) {
    return minutes > 0
      ? i18n.t('duration.hoursAndMinutes', { hours, minutes })
      : i18n.t('duration.hours', { hours });
  }
  return minutes > 0 ? i18n.t('duration.minutes', { minutes }) : i18n.t('duration.seconds', { seconds });
}
