import { formatClockTime } from '../time/formatTime';
import { METER_UNIT } from '../units/displayUnits';
import { formatValueWithUnit } from '../units/formatValue';
import type { ArmedWatch, EndedAlarm } from './anchorWatch';
import type { WatchDamage } from './storedAnchorWatch';

interface AnchorMessage {
  title: string;
  body: string;
}

export const TEXT_BY_DAMAGE: Record<WatchDamage, AnchorMessage> = {
  repaired: {
    title: 'Check the anchor watch',
    body: 'It is on, but part of it could not be read. Check the anchor point and the radius.',
  },
  disarmed: {
    title: 'Anchor watch is off',
    body: 'The saved watch could not be read. If you are at anchor, set it again.',
  },
};

export function formatMeters(distanceM: number): string {
  return formatValueWithUnit(distanceM, METER_UNIT);
}

/** Null without a cause. While GPS is lost the distance is stale, and the text says so. */
export function describeAnchorAlarm({
  drift,
  gpsLost,
  lastDistanceM,
}: ArmedWatch): AnchorMessage | null {
  const distanceText = `${formatMeters(lastDistanceM)} from the anchor`;
  if (gpsLost !== null) {
    return {
      title: drift ? 'Anchor dragging, GPS lost' : 'GPS lost',
      body: `Last seen ${distanceText}`,
    };
  }
  if (drift === null) return null;
  return {
    title: 'Anchor dragging',
    body: `${distanceText}, outside since ${formatClockTime(drift.startedAtMs)}`,
  };
}

export function describeEndedAlarm(endedAlarm: EndedAlarm): AnchorMessage {
  const startText = formatClockTime(endedAlarm.startedAtMs);
  const endText = formatClockTime(endedAlarm.endedAtMs);
  const distanceText = formatMeters(endedAlarm.maximumDistanceM);
  return endedAlarm.cause === 'drift'
    ? {
        title: `The alarm went off at ${startText}`,
        body: `The boat went ${distanceText} from the anchor. The alarm ended at ${endText}.`,
      }
    : {
        title: `GPS was lost at ${startText}`,
        body: `It came back at ${endText}, with the boat ${distanceText} from the anchor.`,
      };
}
