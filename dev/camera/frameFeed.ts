import type { Unsubscribe } from '@/lib/emitter';
import type { CaptureListener } from '@/lib/heart/cameraDevice';
import type { SourceAccess } from '@/lib/heart/sourceAccess';

/** One input of a stand-in camera. */
export interface FrameFeed extends SourceAccess {
  startFrames(listener: CaptureListener): Unsubscribe;
}
