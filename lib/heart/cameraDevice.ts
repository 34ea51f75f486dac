import type { ChannelFrame } from '@/lib/signal/channelFrame';

import type { SourceAccess, SourceErrorCode } from './sourceAccess';

export interface CaptureListener {
  /** `frame.timestampMs` is the capture time on the app's monotonic clock. */
  onFrame(frame: ChannelFrame): void;
  onError(code: SourceErrorCode): void;
}

/** No method throws, and each is valid while the camera is still opening. */
export interface CameraCapture {
  /** Freezes or releases exposure and white balance, where the camera can. */
  setExposureLocked(isLocked: boolean): void;
  /** Requests torch-off before it returns, then releases the camera. */
  stop(): void;
}

export interface CameraDevice extends SourceAccess {
  /** Opens the camera and turns the torch on. Failures go to `listener.onError`. */
  startCapture(listener: CaptureListener): CameraCapture;
}
