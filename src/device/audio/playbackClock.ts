/** The clock freezes this long after the player last moved, so it never runs on in silence. */
const MAX_EXTRAPOLATION_SEC = 0.6;

/** Extrapolates the player's last reported position with the monotonic clock. */
export class PlaybackClock {
  private anchorSec = 0;
  /** Undefined while the clock is held. */
  private anchorTimeMs: number | undefined;
  private floorSec = 0;

  holdAt(positionSec: number): void {
    this.anchorSec = positionSec;
    this.anchorTimeMs = undefined;
  }

  /** A report slightly behind the extrapolation is waited for, so digits never flicker back. */
  runFrom(positionSec: number): void {
    const shownSec = this.getPositionSec();
    this.floorSec = shownSec - positionSec > MAX_EXTRAPOLATION_SEC ? positionSec : shownSec;
    this.anchorSec = positionSec;
    this.anchorTimeMs = performance.now();
  }

  getPositionSec(): number {
    if (this.anchorTimeMs === undefined) return this.anchorSec;
    const elapsedSec = (performance.now() - this.anchorTimeMs) / 1000;
    return Math.max(this.floorSec, this.anchorSec + Math.min(elapsedSec, MAX_EXTRAPOLATION_SEC));
  }
}
