/** A deterministic generator (mulberry32) for simulations and benchmark data. */
export class SeededRandom {
  #state;

  constructor(seed) {
    this.#state = seed >>> 0;
  }

  /** Returns a number in [0, 1). */
  nextFraction() {
    this.#state = (this.#state + 0x6d2b79f5) >>> 0;
    let value = Math.imul(this.#state ^ (this.#state >>> 15), this.#state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  nextInteger(limit) {
    return Math.floor(this.nextFraction() * limit);
  }

  hasChance(probability) {
    return this.nextFraction() < probability;
  }

  pickItem(items) {
    return items[this.nextInteger(items.length)];
  }

  /** Picks from [weight, item] pairs. */
  pickWeighted(pairs) {
    return this.pickItem(pairs.flatMap(([weight, item]) => Array(weight).fill(item)));
  }

  getBytes(byteCount) {
    return Uint8Array.from({length: byteCount}, () => this.nextInteger(256));
  }
}
