const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator with a fixed seed, so that every run produces the same data. */
export class SeededRandom {
  #state = 20_270_107;

  /** Returns a number in [min, max). */
  getNumber(min = 0, max = 1): number {
    this.#state = (this.#state * MULTIPLIER) % MODULUS;
    return min + (this.#state / MODULUS) * (max - min);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getNumber(0, items.length))] as Item;
  }
}
