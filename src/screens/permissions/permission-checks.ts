import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {
  REQUESTABLE_PERMISSIONS,
  type PermissionName,
  type PermissionReport,
} from '../../services/device/permission-gateway';

export const PERMISSION_ICONS: Record<PermissionName, LucideIcon> = {
  foregroundLocation: MapPin,
  backgroundLocation: Smartphone,
  preciseLocation: LocateFixed,
  locationServices: Satellite,
  notifications: Bell,
  batteryUnrestricted: BatteryCharging,
};

/** Whether the phone still has a permission prompt to show. */
export function hasUngrantedPermission(permissions: PermissionReport): boolean {
  return REQUESTABLE_PERMISSIONS.some(name => !permissions[name]);
}
