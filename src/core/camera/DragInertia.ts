import { clamp } from '../clamp';

const VELOCITY_WINDOW_MS = 100;
const DECAY_TIME_CONSTANT_MS = 350;
const MIN_SPEED_DP_PER_MS = 0.01;
const MAX_SPEED_DP_PER_MS = 2.5;

/** Continues a drag along one axis after its release, with exponential decay. */
export class DragInertia {
  private samples: { offset: number; timeMs: number }[] = [];
  private velocity = 0;

  get isMoving(): boolean {
    return Math.abs(this.velocity) >= MIN_SPEED_DP_PER_MS;
  }

  recordDrag(offset: number, timeMs: number): void {
    this.discardOldSamples(timeMs);
    this.samples.push({ offset, timeMs });
  }

  releaseDrag(timeMs: number): void {
    this.discardOldSamples(timeMs);
    const distance = this.samples.reduce((sum, { offset }) => sum + offset, 0);
    const velocity = distance / VELOCITY_WINDOW_MS;
    this.velocity = clamp(velocity, -MAX_SPEED_DP_PER_MS, MAX_SPEED_DP_PER_MS);
    this.samples = [];
  }

  stopMotion(): void {
    this.velocity = 0;
  }

  /** Returns the distance, in dp, covered during `elapsedMs`. */
  advanceMotion(elapsedMs: number): number {
    if (!this.isMoving) return 0;
    const initialVelocity = this.velocity;
    this.velocity *= Math.exp(-elapsedMs / DECAY_TIME_CONSTANT_MS);
    return (initialVelocity - this.velocity) * DECAY_TIME_CONSTANT_MS;
  }

  private discardOldSamples(timeMs: number): void {
    this.samples = this.samples.filter((sample) => timeMs - sample.timeMs < VELOCITY_WINDOW_MS);
  }
}
