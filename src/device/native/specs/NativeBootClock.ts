import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Codegen turns this into the interfaces of BootClockModule.kt and BootClock.mm. */
export interface Spec extends TurboModule {
  /** Differs between any two boots. Empty when the system does not tell. */
  getBootId(): string;
  /** Milliseconds since the boot, including sleep. */
  getUptimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BootClock');
