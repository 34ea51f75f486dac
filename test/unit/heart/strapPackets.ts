import { encodeHeartRatePacket } from '@/dev/fakeBluetooth';
import { createRandom } from '@/lib/random';

const MAX_JITTER_MS = 150;

/** Groups `intervalsMs` into one packet a second, as a chest strap does, with arrival jitter. */
export function createStrapPackets(intervalsMs: readonly number[]) {
  const random = createRandom(1);
  const packets: { arrivalMs: number; bytes: number[] }[] = [];
  let beatMs = 0;
  for (let index = 0, sendMs = 1000; index < intervalsMs.length; sendMs += 1000) {
    const firstIndex = index;
    while (beatMs + intervalsMs[index] <= sendMs) beatMs += intervalsMs[index++];
    packets.push({
      arrivalMs: sendMs + MAX_JITTER_MS * random(),
      bytes: encodeHeartRatePacket({
        bpm: Math.round(60_000 / intervalsMs[firstIndex]),
        hasContact: true,
        intervalsMs: intervalsMs.slice(firstIndex, index),
      }),
    });
  }
  return packets;
}
