import { type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';

import { normalizeHeading } from '../../../domain/navigation/geodesy';
import type { Unsubscribe } from '../../Unsubscribe';

/** Android's `trueHeading` can be validly negative, so only this exact value means unknown. */
const UNKNOWN_TRUE_HEADING = -1;

/** The clockwise angle from the phone's top edge, which the compass reports, to the screen's top. */
const SCREEN_OFFSETS_DEG: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Reports the heading of the screen's top edge. A phone without a compass reports nothing. */
export async function startCompassUpdates(
  listener: (headingDeg: number) => void,
): Promise<Unsubscribe> {
  let isStopped = false;

  async function reportHeading({ trueHeading, magHeading }: LocationHeadingObject): Promise<void> {
    // Read each time: Android emits no event for a turn from one landscape side to the other.
    const orientation = await getOrientationAsync();
    const phoneHeadingDeg = trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : trueHeading;
    if (!isStopped) listener(normalizeHeading(phoneHeadingDeg + SCREEN_OFFSETS_DEG[orientation]));
  }

  const subscription = await watchHeadingAsync((heading) => void reportHeading(heading));
  return () => {
    isStopped = true;
    subscription.remove();
  };
}
