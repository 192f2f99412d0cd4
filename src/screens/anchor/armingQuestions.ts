import { formatMeters } from '../../domain/anchor/anchorText';
import { type BatteryStatus, isBatteryLow } from '../../domain/anchor/phoneBattery';
import { getDistanceM } from '../../domain/navigation/geodesy';
import type { Services } from '../../services/createServices';

/** A dialog that comes between the Arm button and the armed watch. */
export interface ArmingQuestion {
  title: string;
  body: string;
  confirmLabel: string;
  /** Runs on confirmation. Resolves to whether arming goes on. */
  applyConfirmation?: () => Promise<boolean>;
  /** For an offer: declining goes on with arming, after running this. */
  applyRefusal?: () => void;
}

export function describeLowBattery({ levelPct }: BatteryStatus): { title: string; body: string } {
  return {
    title: `Phone battery at ${Math.round(levelPct)} %`,
    body: 'Plug the phone in, because the watch uses GPS all night and stops if the phone dies.',
  };
}

function getExactAlarmQuestion({
  deviceProfile,
  permissions,
  settings,
  stores,
}: Services): ArmingQuestion | null {
  if (!deviceProfile.hasExactAlarmSetting || stores.settings.getState().isExactAlarmOffered)
    return null;
  const markOffered = (): void => void settings.changeSettings({ isExactAlarmOffered: true });
  return {
    title: 'Let warnings arrive on time',
    body: 'If Android stops Telltale overnight, a backup warning wakes you. Turn on “Alarms & reminders” for Telltale so that it isn’t late, then come back and arm.',
    confirmLabel: 'Open settings',
    applyConfirmation: async () => {
      markOffered();
      permissions.openSystemSettings('exactAlarms');
      // Background location cannot start while system settings cover the app.
      return false;
    },
    applyRefusal: markOffered,
  };
}

function getNotificationQuestion({ permissions, stores }: Services): ArmingQuestion | null {
  if (stores.permissions.getState().notifications !== 'requestable') return null;
  return {
    title: 'Show alarms on the lock screen',
    body: 'Notifications show the distance and the alarm while the phone is locked, and warn you if the watch stops.',
    confirmLabel: 'Allow notifications',
    applyConfirmation: () => permissions.resolveProblem('notifications').then(() => true),
    applyRefusal: () => undefined,
  };
}

function getOutsideQuestion({ stores }: Services): ArmingQuestion | null {
  const { anchor, radiusM } = stores.anchorWatch.getState();
  const { latestFix } = stores.position.getState();
  const distanceM = anchor && latestFix ? getDistanceM(anchor, latestFix) : 0;
  if (distanceM <= radiusM) return null;
  return {
    title: 'The boat is outside the circle',
    body: `It is ${formatMeters(distanceM)} from the anchor and the radius is ${formatMeters(radiusM)}, so the alarm may sound straight away.`,
    confirmLabel: 'Arm anyway',
  };
}

function getBatteryQuestion({ stores }: Services): ArmingQuestion | null {
  const { batteryStatus } = stores.anchorContext.getState();
  if (batteryStatus === null || !isBatteryLow(batteryStatus)) return null;
  return { ...describeLowBattery(batteryStatus), confirmLabel: 'Arm anyway' };
}

/** The questions that apply now, in the order in which they are asked. */
export function getArmingQuestions(services: Services): ArmingQuestion[] {
  return [getExactAlarmQuestion, getNotificationQuestion, getOutsideQuestion, getBatteryQuestion]
    .map((getQuestion) => getQuestion(services))
    .filter((question) => question !== null);
}
