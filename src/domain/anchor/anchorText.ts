import { formatClockTime } from '../time/formatTime';
import { METER_UNIT } from '../units/displayUnits';
import { formatValueWithUnit } from '../units/formatValue';
import type { ArmedWatch, EndedAlarm } from './anchorWatch';

interface AnchorMessage {
  title: string;
  body: string;
}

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
