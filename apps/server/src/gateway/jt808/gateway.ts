// What every JT/T 808 connection works with.
import type { GatewayFeatures } from '../features';
import type { Intake } from '../intake/intake';

export interface Jt808Gateway extends GatewayFeatures {
  /** The signalling port; alarm files, live video and playback follow it. */
  port: number;
  intake: Intake;
}
