import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Square from 'lucide-react-native/icons/square';
import type { Tone } from '../../themes/tokens';

export type MotionStatus = 'moving' | 'stationary' | 'off';

/** Each status has a shape as well as a colour. Draw the icon filled. */
export const MOTION_APPEARANCES: Record<
  MotionStatus,
  { icon: LucideIcon; tone: Tone }
> = {
  moving: { icon: Navigation, tone: 'accent' },
  stationary: { icon: Square, tone: 'warning' },
  off: { icon: Minus, tone: 'neutral' },
};
