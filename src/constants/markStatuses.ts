import type { IconName } from '../components/common/Icon';
import type { MarkStatus } from '../services/generated';
import { vMarkStatus } from '../services/generated/valibot.gen';
import type { Tone } from './theme';

export const MARK_STATUSES = vMarkStatus.options;

export const markAppearances: Record<
  MarkStatus,
  { icon: IconName; tone: Tone }
> = {
  present: { icon: 'check-bold', tone: 'success' },
  absent: { icon: 'close-thick', tone: 'danger' },
  late: { icon: 'clock-outline', tone: 'warning' },
  excused: { icon: 'text-box-check-outline', tone: 'info' },
};
