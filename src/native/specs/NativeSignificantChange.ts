import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** While true, iOS relaunches the terminated app after about 500 m of movement. */
  setMonitoring(isMonitoring: boolean): Promise<void>;
}

/** iOS only. Codegen leaves a name that ends in "IOS" out of the Android build. */
export function getSignificantChangeModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('SignificantChangeIOS');
}
