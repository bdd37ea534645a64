// Lets work that can wait reach the database a little at a time, ahead of which live work passes.

export class Gate {
  #inside = 0;
  readonly #waiting: { size: number; enter(): void }[] = [];

  constructor(readonly capacity: number) {}

  /** Runs `work` in its turn, once less than the capacity is under way. */
  async pass<Result>(work: () => Promise<Result>, size = 1): Promise<Result> {
    if (this.#inside < this.capacity) this.#inside += size;
    else await new Promise<void>((enter) => this.#waiting.push({ size, enter }));
    try {
      return await work();
    } finally {
      this.#inside -= size;
      for (let next; this.#inside < this.capacity && (next = this.#waiting.shift()); next.enter()) {
        this.#inside += next.size;
      }
    }
  }
}
