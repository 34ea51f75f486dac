/** Bits of the first byte of a Heart Rate Measurement (Bluetooth characteristic 0x2A37). */
export const PACKET_FLAGS = {
  rateIs16Bit: 0x01,
  contactDetected: 0x02,
  contactSupported: 0x04,
  hasEnergy: 0x08,
  hasIntervals: 0x10,
} as const;

export const INTERVAL_UNIT_MS = 1000 / 1024;

export type HeartRateMeasurement = {
  bpm: number;
  /** Null when the sensor cannot sense skin contact. */
  hasContact: boolean | null;
  /** RR intervals that ended since the previous packet, oldest first. */
  intervalsMs: number[];
};

function isByte(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= 0xff;
}

/** Returns null when `packet` is malformed. Reserved flags and unflagged trailing bytes are ignored. */
export function parseHeartRatePacket(packet: readonly number[]): HeartRateMeasurement | null {
  const hasFlag = (flag: number): boolean => (packet[0] & flag) !== 0;
  const readUint16 = (offset: number): number => packet[offset] | (packet[offset + 1] << 8);

  const rateLength = hasFlag(PACKET_FLAGS.rateIs16Bit) ? 2 : 1;
  const energyLength = hasFlag(PACKET_FLAGS.hasEnergy) ? 2 : 0;
  const intervalsOffset = 1 + rateLength + energyLength;
  if (packet.length < intervalsOffset || !packet.every(isByte)) return null;

  const intervalsMs: number[] = [];
  if (hasFlag(PACKET_FLAGS.hasIntervals)) {
    if ((packet.length - intervalsOffset) % 2 !== 0) return null;
    for (let offset = intervalsOffset; offset < packet.length; offset += 2) {
      intervalsMs.push(readUint16(offset) * INTERVAL_UNIT_MS);
    }
  }
  return {
    bpm: rateLength === 2 ? readUint16(1) : packet[1],
    hasContact: hasFlag(PACKET_FLAGS.contactSupported)
      ? hasFlag(PACKET_FLAGS.contactDetected)
      : null,
    intervalsMs,
  };
}
