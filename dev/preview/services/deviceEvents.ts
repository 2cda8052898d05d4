import type { DeviceEvent } from '../controls';

export const deviceEvents: DeviceEvent[] = [];
