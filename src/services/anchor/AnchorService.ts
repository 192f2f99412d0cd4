import {
  armWatch,
  changeRadius,
  evaluateAnchorFix,
  evaluateAnchorTimeouts,
  moveAnchor,
  muteCauses,
  removeEndedAlarm,
  restartGpsTimeout,
} from '../../domain/anchor/anchorTransitions';
import type { AnchorWatch } from '../../domain/anchor/anchorWatch';
import { appendSwingFix } from '../../domain/anchor/swingTrack';
import type { Fix } from '../../domain/navigation/fix';
import type { Coordinate } from '../../domain/navigation/geodesy';
import { MINUTE_MS } from '../../domain/time/elapsedTime';
import { getBackgroundLocationProblem } from '../../store/permissionState';
import { getCurrentFix } from '../../store/positionState';
import { setChangedState } from '../../store/setChangedState';
import type { PositionService } from '../position/PositionService';
import type { ServiceContext } from '../runtime/ServiceContext';

type Transition = (watch: AnchorWatch, nowMs: number) => AnchorWatch;

/** Runs the anchor watch. The store persists every change, for a runtime that starts per fix. */
export class AnchorService {
  constructor(
    private readonly context: ServiceContext,
    position: PositionService,
  ) {
    position.addFixListener((fix) => this.receiveFix(fix));
    context.ticker.addTickListener(() => this.applyTransition(evaluateAnchorTimeouts));
    context.ticker.addPeriodicListener(MINUTE_MS, () => void this.refreshBatteryStatus());
  }

  /** A launch by the OS keeps the stored GPS deadline; one by the user gives GPS time to start. */
  resumeWatch(): void {
    if (this.context.stores.app.getState().isForeground) this.applyTransition(restartGpsTimeout);
  }

  /** Does nothing without a current fix. */
  setAnchorAtBoat(): void {
    const fix = getCurrentFix(this.context.stores.position.getState());
    if (fix === null) return;
    this.context.stores.anchorContext.setState({ swingTrack: [] });
    this.setAnchorPoint(fix);
  }

  setAnchorPoint(anchor: Coordinate): void {
    const { latestFix } = this.context.stores.position.getState();
    this.applyTransition((watch) => moveAnchor(watch, anchor, latestFix));
  }

  /** Does nothing while armed. */
  clearAnchorPoint(): void {
    this.applyTransition((watch) => (watch.armed === null ? { ...watch, anchor: null } : watch));
  }

  setRadius(radiusM: number): void {
    this.applyTransition((watch) => changeRadius(watch, radiusM));
  }

  /** Does nothing without an anchor point, a current fix and precise background location. */
  armAnchorWatch(): void {
    const { stores, ticker } = this.context;
    ticker.runTick();
    const fix = getCurrentFix(stores.position.getState());
    const locationProblem = getBackgroundLocationProblem(stores.permissions.getState());
    if (fix === null || locationProblem !== null) return;
    this.applyUserAction((watch, nowMs) => armWatch(watch, fix, nowMs));
  }

  disarmAnchorWatch(): void {
    this.applyTransition((watch) => ({ ...watch, armed: null }));
  }

  silenceAnchorAlarm(): void {
    this.applyTransition(evaluateAnchorTimeouts);
    this.applyUserAction(muteCauses);
  }

  dismissEndedAlarm(): void {
    this.applyTransition(removeEndedAlarm);
  }

  dismissDamageNotice(): void {
    this.context.stores.anchorContext.setState({ damage: null });
  }

  async refreshBatteryStatus(): Promise<void> {
    const batteryStatus = await this.context.phoneBattery.readBatteryStatus().catch(() => null);
    this.context.stores.anchorContext.setState({ batteryStatus });
  }

  private receiveFix(fix: Fix): void {
    const { anchorContext, anchorWatch } = this.context.stores;
    if (anchorWatch.getState().anchor === null) return;
    this.applyTransition((watch, nowMs) => evaluateAnchorFix(watch, fix, nowMs));
    setChangedState(anchorContext, {
      swingTrack: appendSwingFix(anchorContext.getState().swingTrack, fix),
    });
  }

  /** Returns whether the watch changed. */
  private applyTransition(transition: Transition): boolean {
    const { clock, stores } = this.context;
    const watch = stores.anchorWatch.getState();
    const nextWatch = transition(watch, clock.getTimeMs());
    if (nextWatch !== watch) stores.anchorWatch.setState(nextWatch);
    return nextWatch !== watch;
  }

  private applyUserAction(transition: Transition): void {
    if (this.applyTransition(transition)) this.context.vibrator.playHaptic();
  }
}
