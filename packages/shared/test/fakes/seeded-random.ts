import type { RandomSource } from '../../src/device';

/** A reproducible generator: a 32-bit linear congruential sequence. */
export class SeededRandom implements RandomSource {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  createFraction() {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  createInteger(min: number, max: number) {
    return min + Math.floor(this.createFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.createInteger(0, items.length - 1)] as Item;
  }

  createUuid() {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      this.createInteger(0, 15).toString(16),
    );
  }
}
