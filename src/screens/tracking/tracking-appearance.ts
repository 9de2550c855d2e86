import type { TrackingState } from '@muster/domain/tracking/status';
import type { LucideIcon } from 'lucide-react-native';
import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type { Tone } from '../../themes/colors';

export const TRACKING_APPEARANCE: Record<
  TrackingState,
  { icon: LucideIcon; tone: Tone }
> = {
  on: { icon: Navigation, tone: 'good' },
  limited: { icon: Navigation, tone: 'waiting' },
  interrupted: { icon: NavigationOff, tone: 'bad' },
  off: { icon: NavigationOff, tone: 'muted' },
};
