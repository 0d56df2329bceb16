import { Platform } from 'react-native';
import type { PlatformViews } from '../../components/platform-views';
import { AndroidTimePicker } from './AndroidTimePicker';
import { IosTimePicker } from './IosTimePicker';
import { NativeMapCanvas } from './NativeMapCanvas';
import {
  NativeMapCircle,
  NativeMapMarker,
  NativeMapPolyline,
} from './NativeMapOverlays';

export const nativeViews: PlatformViews = {
  MapCanvas: NativeMapCanvas,
  MapMarker: NativeMapMarker,
  MapPolyline: NativeMapPolyline,
  MapCircle: NativeMapCircle,
  TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
};
