import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogOut from 'lucide-react-native/icons/log-out';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Play from 'lucide-react-native/icons/play';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';
import type { DayOutcome } from '../../hooks/attendance/day-outcome';
import type { Tone } from '../../themes/colors';

interface OutcomeStyle {
  tone: Tone;
  /** Marks the day in the calendar, which has no room for a word. */
  icon?: LucideIcon;
}

export const OUTCOME_STYLES: Record<DayOutcome, OutcomeStyle> = {
  present: { tone: 'good', icon: Check },
  working: { tone: 'good', icon: Play },
  late: { tone: 'waiting', icon: Clock },
  early: { tone: 'waiting', icon: LogOut },
  pending: { tone: 'waiting', icon: Hourglass },
  missing_punch: { tone: 'bad', icon: CircleAlert },
  absent: { tone: 'bad', icon: X },
  on_leave: { tone: 'neutral', icon: TreePalm },
  holiday: { tone: 'neutral', icon: PartyPopper },
  week_off: { tone: 'muted' },
  none: { tone: 'muted' },
};
