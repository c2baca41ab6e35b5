import type { Adapters } from '../adapters';
import { DEVICE_PREFIX, openRecords } from '../storage/record-storage';

const OFFSET_ID = 'clock-offset';

export interface ServerClock {
  /** Records a server time that was read between two readings of the device's clock. */
  calibrate(serverTime: number, sentAt: number, receivedAt: number): void;
  /** The server's current time as an instant, later than `seenInstant` when that is given. */
  createTimestamp(seenInstant?: string): string;
}

/** The offset is stored, so edits made after an offline start are stamped correctly too. */
export function createServerClock({ clock, keyValueStorage }: Adapters): ServerClock {
  const records = openRecords<number>(keyValueStorage, DEVICE_PREFIX);
  let offsetMs = records.read(OFFSET_ID) ?? 0;

  return {
    calibrate(serverTime, sentAt, receivedAt) {
      // A slow round trip gives a wide interval, which must not replace a precise offset.
      const isConsistent = sentAt + offsetMs <= serverTime && serverTime <= receivedAt + offsetMs;
      if (isConsistent) return;
      offsetMs = Math.round(serverTime - (sentAt + receivedAt) / 2);
      records.write(OFFSET_ID, offsetMs);
    },
    createTimestamp(seenInstant) {
      const earliestTime = seenInstant === undefined ? 0 : Date.parse(seenInstant) + 1;
      return new Date(Math.max(clock.getTime() + offsetMs, earliestTime)).toISOString();
    },
  };
}
