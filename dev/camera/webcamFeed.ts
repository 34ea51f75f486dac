import type { Clock } from '@/lib/clock';
import type { CaptureListener } from '@/lib/heart/cameraDevice';
import type { SourceAvailability, SourceBlocker } from '@/lib/heart/heartSource';
import { logRedactedFailure } from '@/lib/heart/redactedLog';
import { createTimestampMapper } from '@/lib/heart/timestampMapper';
import { createScope, type Scope } from '@/lib/scope';

import type { FrameFeed } from './frameFeed';
import { readTrackFrames, WEBCAM_FORMAT } from './trackFrames';

async function openVideoTrack(): Promise<MediaStreamTrack> {
  const video = { ...WEBCAM_FORMAT, facingMode: 'environment' };
  return (await navigator.mediaDevices.getUserMedia({ video })).getVideoTracks()[0];
}

async function queryPermission(): Promise<PermissionState> {
  try {
    return (await navigator.permissions.query({ name: 'camera' })).state;
  } catch (error) {
    // A browser whose Permissions API has no camera entry throws TypeError.
    if (error instanceof TypeError) return 'prompt';
    throw error;
  }
}

function getBlocker(error: unknown): SourceBlocker | null {
  if (!(error instanceof DOMException)) return null;
  if (error.name === 'NotAllowedError') return 'notPermitted';
  return error.name === 'NotFoundError' ? 'unsupported' : null;
}

/** The browser's camera. It runs in real time, so it yields a pulse only while `clock` does too. */
export function createWebcamFeed(clock: Clock): FrameFeed {
  // After a one-time grant or a dismissed prompt, the Permissions API still reads "prompt".
  let lastAnswer: SourceAvailability = 'needsPermission';

  async function getAvailability(): Promise<SourceAvailability> {
    if (!navigator.mediaDevices) return 'unsupported';
    const permission = await queryPermission();
    if (permission === 'denied') return 'notPermitted';
    const devices = await navigator.mediaDevices.enumerateDevices();
    if (!devices.some(({ kind }) => kind === 'videoinput')) return 'unsupported';
    return permission === 'granted' ? 'available' : lastAnswer;
  }

  async function requestAccess(): Promise<SourceAvailability> {
    const availability = await getAvailability();
    if (availability === 'available' || availability === 'unsupported') return availability;
    try {
      (await openVideoTrack()).stop();
      lastAnswer = 'available';
    } catch (error) {
      const blocker = getBlocker(error);
      if (!blocker) throw error;
      lastAnswer = blocker;
    }
    return lastAnswer;
  }

  async function streamFrames(scope: Scope, listener: CaptureListener): Promise<void> {
    const track = await openVideoTrack();
    scope.addCleanup(() => track.stop());
    if (!scope.isOpen()) return;
    track.addEventListener('ended', () => listener.onError('failed'));
    const mapTimestamp = createTimestampMapper(clock);
    await readTrackFrames(track, scope, (means, captureTimeMs) =>
      listener.onFrame({ ...means, timestampMs: mapTimestamp(captureTimeMs) })
    );
  }

  return {
    getAvailability,
    requestAccess,
    startFrames(listener) {
      const scope = createScope();
      streamFrames(scope, listener).catch((error: unknown) => {
        logRedactedFailure('webcamFeed.startFrames', error);
        if (scope.isOpen()) listener.onError(getBlocker(error) ?? 'failed');
      });
      return scope.close;
    },
  };
}
