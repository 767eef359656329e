import type { Driver } from '../createDriver';
import type { AppOptions } from '../openApp';

/** One launch of the app that passes through several screen states. */
export interface Tour {
  name: string;
  options: AppOptions;
  /** Calls `visitState` on reaching each state. */
  run(driver: Driver, visitState: (stateName: string) => Promise<void>): Promise<void>;
}
