import type { AlarmCommand } from './alarmCommands';

const RADIUS_M = 40;

interface Cause {
  mutedUntilMs: number;
}

/**
 * What the product promises, restated without any of its code. Every cause is derived from the
 * history at the moment of the query, so the model needs no ticks.
 */
export class AlarmModel {
  nowMs = 0;
  isArmed = false;
  /** The last accepted fix; for the watch, also a later launch by the user. */
  gpsTimeoutStartMs = Number.NEGATIVE_INFINITY;
  gpsLost: Cause | null = null;
  private drift: Cause | null = null;
  private outsideCount = 0;
  /** The last fix that this process accepted. */
  private lastFixMs = Number.NEGATIVE_INFINITY;
  /** Launched by Android and not yet opened: no module is connected, and only a watch gets fixes. */
  private isHeadless = false;
  private isOverheatOpen = false;
  private isOverheatSounding = false;
  /** After a gap over 60 s, the open fault sounds again at its next hot value. */
  private hasLongGap = false;
  private lastFrameMs = 0;
  private lastHotMs = 0;
  private coolSinceMs: number | null = null;

  get isAlarmSounding(): boolean {
    return this.isOverheatSounding || this.isAnchorSounding;
  }

  private get isAnchorSounding(): boolean {
    const causes = this.isArmed ? [this.drift, this.gpsLost] : [];
    return causes.some((cause) => cause !== null && this.nowMs >= cause.mutedUntilMs);
  }

  advanceTime(durationMs: number): void {
    this.nowMs += durationMs;
    if (this.isArmed && this.nowMs - this.gpsTimeoutStartMs >= 30_000) {
      this.gpsLost ??= { mutedUntilMs: 0 };
    }
  }

  applyCommand(command: AlarmCommand): void {
    if (['arm', 'disarm', 'unlock'].includes(command.type)) this.isHeadless = false;
    switch (command.type) {
      case 'fix':
        if (this.isArmed || !this.isHeadless) this.receiveFix(command.distanceM, command.accuracyM);
        return;
      case 'frame':
        if (!this.isHeadless) this.receiveFrame(command.coolantC >= 95);
        return;
      case 'arm':
        return this.armWatch();
      case 'disarm':
        this.isArmed = false;
        return;
      case 'silence':
        if (!this.isAnchorSounding) return;
        this.drift &&= { mutedUntilMs: this.nowMs + 60_000 };
        this.gpsLost &&= { mutedUntilMs: this.nowMs + 60_000 };
        return;
      case 'acknowledge':
        if (this.isOverheatSounding) this.hasLongGap = false;
        this.isOverheatSounding = false;
        return;
      case 'restart':
        this.isHeadless = command.launchedBy === 'os';
        this.lastFixMs = Number.NEGATIVE_INFINITY;
        this.coolSinceMs = null;
        // A new process knows only when the fault was last seen.
        this.lastFrameMs = this.lastHotMs;
        if (command.launchedBy === 'user') this.gpsTimeoutStartMs = this.nowMs;
    }
  }

  private armWatch(): void {
    if (this.isArmed || this.nowMs - this.lastFixMs >= 10_000) return;
    this.isArmed = true;
    this.gpsTimeoutStartMs = this.lastFixMs;
    this.outsideCount = 0;
    this.drift = null;
    this.gpsLost = null;
  }

  private receiveFix(distanceM: number, accuracyM: number): void {
    if (accuracyM > 50) return;
    this.lastFixMs = this.nowMs;
    this.gpsTimeoutStartMs = this.nowMs;
    this.gpsLost = null;
    this.outsideCount = distanceM > RADIUS_M + accuracyM ? this.outsideCount + 1 : 0;
    if (distanceM <= RADIUS_M) this.drift = null;
    else if (this.outsideCount >= 2) this.drift ??= { mutedUntilMs: 0 };
  }

  private receiveFrame(isHot: boolean): void {
    const gapMs = this.nowMs - this.lastFrameMs;
    this.lastFrameMs = this.nowMs;
    this.hasLongGap ||= gapMs > 60_000;
    if (isHot) {
      this.isOverheatSounding ||= !this.isOverheatOpen || this.hasLongGap;
      this.isOverheatOpen = true;
      this.hasLongGap = false;
      this.lastHotMs = this.nowMs;
      this.coolSinceMs = null;
      return;
    }
    if (this.coolSinceMs === null || gapMs > 5000) this.coolSinceMs = this.nowMs;
    if (this.nowMs - this.coolSinceMs >= 10_000) this.isOverheatOpen = false;
  }
}
