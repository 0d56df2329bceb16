import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';

export const GEOFENCE_SWITCHES = [
  { name: 'autoClockIn', icon: Clock },
  { name: 'alertEnter', icon: LogIn },
  { name: 'alertExit', icon: LogOut },
] as const;
