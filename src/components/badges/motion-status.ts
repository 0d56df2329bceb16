import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Square from 'lucide-react-native/icons/square';
import type { LiveState } from '../../../domain/live/live-person';
import { LIVE_STATE_TONES } from '../../themes/status-tones';
import type { Tone } from '../../themes/tokens';

/** Each status has a shape as well as a colour. Draw the icon filled. */
export const MOTION_APPEARANCES: Record<
  LiveState,
  { icon: LucideIcon; tone: Tone }
> = {
  moving: { icon: Navigation, tone: LIVE_STATE_TONES.moving },
  stationary: { icon: Square, tone: LIVE_STATE_TONES.stationary },
  off: { icon: Minus, tone: LIVE_STATE_TONES.off },
};
