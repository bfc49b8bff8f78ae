import type { NotificationData, NotificationRequest } from '../src/platform/notifications';

export const FAULTS = [
  /** Opening a database rejects. */
  'databaseOpen',
  /** Every SELECT rejects. */
  'queryError',
  /** Every SELECT waits until the fault is cleared. */
  'queryHang',
  /** Printing a PDF rejects. */
  'printError',
  /** Printing a PDF waits until the fault is cleared. */
  'printHang',
  /** Every view capture rejects. */
  'viewCapture',
  /** Every share sheet is cancelled. */
  'shareCancel',
  /** Every share sheet closes without a result, as most do on Android. */
  'shareUnknown',
  /** The next commit or file write rejects with a full disk. The fault then clears itself. */
  'diskFull',
] as const;

export type Fault = (typeof FAULTS)[number];

export interface SimulatedResponse {
  data: NotificationData;
  /** Omitted for a tap on the notification itself. */
  actionId?: string;
  /** Milliseconds since the epoch. The default is the current time. */
  deliveredAt?: number;
}

/** Available as `window.previewControls` once the app has rendered. `previewOptions.ts` lists the URL options. */
export interface PreviewControls {
  injectFault(fault: Fault): void;
  clearFault(fault: Fault): void;
  listPendingNotifications(): NotificationRequest[];
  /** Responds to a notification while the app is running. */
  deliverNotificationResponse(response: SimulatedResponse): void;
  /** Makes `response` the one that launches the app at the next page load. */
  setLaunchResponse(response: SimulatedResponse): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
