import { createHash } from 'node:crypto';

/** A repeatable sequence of random values. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a number from 0 up to, but not including, 1. */
  drawFraction(): number {
    this.drawCount += 1;
    return (
      createHash('sha256')
        .update(`${this.seed}:${this.drawCount}`)
        .digest()
        .readUInt32BE() /
      2 ** 32
    );
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.drawFraction() * items.length)] as Item;
  }
}
