import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';

export const SWITCH_ICONS = {
  autoClockIn: Clock,
  alertEnter: LogIn,
  alertExit: LogOut,
};
