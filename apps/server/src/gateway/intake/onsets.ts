// Tells when an alarm begins, for devices that repeat it in every report while it lasts.

interface Spell {
  kind: string;
  from: number;
  newest: number;
  endedAt: number;
  /** For `crosses`: the value at which it began. */
  level: number;
}

/** Records this close together tell of one maneuver, in whichever order they arrive. */
export const repeatMs = 5_000;
/** After a longer silence, a state that is still set counts as a new alarm. */
export const stateMs = 10 * 60_000;
const spellsKept = 16;

/**
 * One device's recent alarms. It goes by device time, so a backlog between live reports does not
 * confuse it. The report that began an alarm begins it again when resent: the resend may be
 * the first that gets stored, and if not, the alarm's key makes it harmless.
 */
export class Onsets {
  readonly #spells: Spell[] = [];

  /** `withinMs` is how long after its newest report an alarm may be continued. */
  begins(kind: string, ts: number, withinMs: number): boolean {
    const spell = this.#spells.find(
      (known) =>
        known.kind === kind &&
        ts >= known.from - repeatMs &&
        ts <= known.newest + withinMs &&
        ts < known.endedAt,
    );
    if (!spell) return this.#add(kind, ts, 0);
    spell.newest = Math.max(spell.newest, ts);
    return ts === spell.from;
  }

  ends(kind: string, ts: number) {
    for (const spell of this.#spells) {
      if (spell.kind === kind && ts > spell.from && ts < spell.endedAt) spell.endedAt = ts;
    }
  }

  /** For a limit reported on the way up and down alike: a lower value ends an open alarm. */
  crosses(kind: string, ts: number, level: number): boolean {
    const spell = this.#spells.findLast((known) => known.kind === kind && known.from <= ts);
    if (spell?.from === ts) return true;
    if (!spell || ts > spell.endedAt || level >= spell.level) return this.#add(kind, ts, level);
    spell.endedAt = ts;
    return false;
  }

  #add(kind: string, ts: number, level: number) {
    if (this.#spells.length >= spellsKept) this.#spells.shift();
    this.#spells.push({ kind, from: ts, newest: ts, endedAt: Infinity, level });
    return true;
  }
}
