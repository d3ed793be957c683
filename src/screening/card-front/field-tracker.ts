import type { Flag } from '../types';
import type { FieldComparison } from './field-comparison';

/** The number of frames that must agree on a mismatching value. */
const FRAMES_TO_FLAG = 2;

/** Accumulates the comparisons of one field across frames. */
export class FieldTracker {
  flag: Flag | null = null;
  /** True when the latest frame in which the field was legible matched. */
  isMatched = false;
  /** The largest number of frames that agree on one mismatching value. */
  agreeingFrameCount = 0;

  private frameCountByValue = new Map<string, number>();
  /** False once a match could come from another field with the same value. */
  private canMatch = true;

  addComparison(comparison: FieldComparison): void {
    if (comparison.status === 'unread') {
      return;
    }
    if (comparison.status === 'match') {
      this.isMatched = this.canMatch;
      return;
    }
    const { printedValues, flag, isEncodedValueElsewhere, canBeMissedLine } =
      comparison;
    if (canBeMissedLine && this.isMatched) {
      return;
    }
    const frameCount = Math.max(
      ...[...new Set(printedValues)].map(value => this.countFrame(value)),
    );
    this.agreeingFrameCount = Math.max(this.agreeingFrameCount, frameCount);
    this.isMatched = false;
    if (isEncodedValueElsewhere) {
      this.canMatch = false;
    }
    if (frameCount >= FRAMES_TO_FLAG + (canBeMissedLine ? 1 : 0)) {
      this.flag = flag;
    }
  }

  /** Increments and returns the number of frames that show `value`. */
  private countFrame(value: string): number {
    const frameCount = (this.frameCountByValue.get(value) ?? 0) + 1;
    this.frameCountByValue.set(value, frameCount);
    return frameCount;
  }
}
