/** Numbers that lie side by side in memory, which a scan reads many times faster than objects. */
export class Column {
  length = 0;
  private values = new Float64Array(64);

  at(index: number): number {
    return this.values[index] ?? 0;
  }

  add(index: number, change: number): void {
    this.values[index] = this.at(index) + change;
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const larger = new Float64Array(2 * this.length);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }
}

/** Numbers names from 0 as they first appear, so that a column can hold them. Names with one key share a number. */
export class Numbering {
  readonly names: string[] = [];
  private readonly numbers = new Map<string, number>();

  constructor(private readonly keyOf = (name: string): string => name) {}

  numberOf(name: string): number {
    const key = this.keyOf(name);
    const number = this.numbers.get(key) ?? this.names.push(name) - 1;
    this.numbers.set(key, number);
    return number;
  }

  nameOf(number: number): string {
    return this.names[number] ?? '';
  }

  /** By each number, whether it is among `chosen`. With no choice, all are. */
  among(chosen?: string[]): boolean[] {
    const keys = chosen && new Set(chosen.map(this.keyOf));
    return this.names.map((name) => !keys || keys.has(this.keyOf(name)));
  }
}
