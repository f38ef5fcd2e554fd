import { createHash } from 'node:crypto';

/** A reproducible random sequence: each value is the hash of the seed and a counter. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from `min` to `max`, both included. */
  pickInteger(min: number, max: number): number {
    return min + (this.generateBytes().readUInt32BE() % (max - min + 1));
  }

  pickBoolean(truePercent = 50): boolean {
    return this.pickInteger(1, 100) <= truePercent;
  }

  pickOne<Value>(values: readonly [Value, ...Value[]]): Value;
  pickOne<Value>(values: readonly Value[]): Value | undefined;
  pickOne<Value>(values: readonly Value[]): Value | undefined {
    return values[this.pickInteger(0, values.length - 1)];
  }

  pickWeighted<Value>(choices: readonly (readonly [weight: number, value: Value])[]): Value {
    const value = this.pickOne(
      choices.flatMap(([weight, choice]) => Array<Value>(weight).fill(choice)),
    );
    if (value === undefined) throw new RangeError('choices has no positive weight.');
    return value;
  }

  readonly generateId = (): string =>
    this.generateBytes()
      .toString('hex', 0, 16)
      .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');

  private generateBytes(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}/${this.counter}`).digest();
  }
}
