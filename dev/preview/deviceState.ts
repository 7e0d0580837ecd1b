import {z} from 'zod';

/** The panel, the stand-ins and the browser tests share the state through this localStorage key. */
export const DEVICE_STATE_KEY = 'preview:device';
/** The prefix of the localStorage keys that hold the app's own storage. */
export const APP_STORAGE_PREFIX = 'app:';

export const PHONE_VIEWPORT = {width: 390, height: 844};
export const SEOUL_CITY_HALL = {lat: 37.5665, lng: 126.978};

export const deviceStateSchema = z.object({
  position: z.object({lat: z.number(), lng: z.number()}).catch(SEOUL_CITY_HALL),
  /** `prompt` shows the system prompt on the next request. */
  permission: z.enum(['granted', 'prompt', 'denied', 'blocked', 'disabled']).catch('granted'),
  gpsFix: z.enum(['precise', 'approximate', 'timeout', 'unavailable']).catch('precise'),
  gpsDelayMs: z.int().nonnegative().catch(0),
  connectivity: z.enum(['online', 'offline']).catch('online'),
  messenger: z.enum(['installed', 'missing', 'failing']).catch('installed'),
  /** `real` is the API server. The other values are modes of the API stand-in. */
  server: z.enum(['real', 'fixed', 'empty', 'failing']).catch('real'),
  responseDelayMs: z.int().nonnegative().catch(0),
  fontScale: z.number().positive().catch(1),
  /** Draws a status bar and a home bar, and reports their safe-area insets. */
  hasSystemBars: z.boolean().catch(true),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
