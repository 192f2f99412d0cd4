import { formatClockTime } from '../time/formatTime';
import { METER_UNIT } from '../units/displayUnits';
import { formatValueWithUnit } from '../units/formatValue';
import { type ArmedWatch, type EndedAlarm, isCauseSounding } from './anchorWatch';

interface AnchorMessage {
  title: string;
  body: string;
}

export function formatMeters(distanceM: number): string {
  return formatValueWithUnit(distanceM, METER_UNIT);
}

/** Describes the sounding cause, or else the muted one; null without a cause. */
export function describeAnchorAlarm(armed: ArmedWatch): AnchorMessage | null {
  const { drift, gpsLost } = armed;
  const distanceText = formatMeters(armed.lastDistanceM);
  if (drift !== null && (isCauseSounding(drift) || !isCauseSounding(gpsLost))) {
    return {
      title: 'Anchor dragging',
      body: `${distanceText} from the anchor, outside since ${formatClockTime(drift.startedAtMs)}`,
    };
  }
  if (gpsLost === null) return null;
  return { title: 'GPS lost', body: `Last seen ${distanceText} from the anchor` };
}

export function describeEndedAlarm(endedAlarm: EndedAlarm): AnchorMessage {
  const startText = formatClockTime(endedAlarm.startedAtMs);
  const endText = formatClockTime(endedAlarm.endedAtMs);
  const distanceText = formatMeters(endedAlarm.maximumDistanceM);
  return endedAlarm.cause === 'drift'
    ? {
        title: `The alarm went off at ${startText}`,
        body: `The boat went ${distanceText} from the anchor and was back inside at ${endText}.`,
      }
    : {
        title: `GPS was lost at ${startText}`,
        body: `It came back at ${endText}, with the boat ${distanceText} from the anchor.`,
      };
}
