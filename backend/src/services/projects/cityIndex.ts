import { millis } from '@rel/domain/rules/ist';
import { localityKey } from '@rel/domain/rules/projects';
import type { IndexedRow } from '../../models/projects/catalogue';
import { Column, Numbering } from './columns';
import { withFigures } from './views';
import { toWords, Vocabulary } from './vocabulary';

/**
 * What filters and sorts need of a city's verified projects. A project has one slot in each of
 * `projects`' columns, and a run of slots in `units` and in `words`. A changed project takes a new slot.
 */
export class CityIndex {
  readonly slots = new Map<string, number>();
  readonly ids: string[] = [];
  readonly localities = new Numbering(localityKey);
  readonly types = new Numbering();
  readonly vocabulary = new Vocabulary();
  readonly words = new Column();
  readonly projects = {
    current: new Column(),
    locality: new Column(),
    score: new Column(),
    possession: new Column(),
    lat: new Column(),
    lng: new Column(),
    unitsEnd: new Column(),
    wordsEnd: new Column(),
  };
  readonly units = {
    type: new Column(),
    onSale: new Column(),
    priceMin: new Column(),
    priceMax: new Column(),
    earning: new Column(),
    perSqft: new Column(),
  };

  firstUnit(slot: number): number {
    return slot && this.projects.unitsEnd.at(slot - 1);
  }

  firstWord(slot: number): number {
    return slot && this.projects.wordsEnd.at(slot - 1);
  }

  apply(row: IndexedRow): void {
    this.retire(row.id);
    if (!row.verified) return;
    const { projects, units, words } = this;
    for (const unit of withFigures(row)) {
      units.type.push(this.types.numberOf(unit.type));
      units.onSale.push(Number(!unit.sold_out));
      units.priceMin.push(unit.price_min);
      units.priceMax.push(unit.price_max);
      units.earning.push(unit.est_earning);
      units.perSqft.push(unit.price_per_sqft);
    }
    const searchable = [row.name, row.developer, row.locality, localityKey(row.locality)];
    for (const word of new Set(toWords(searchable.join('|')))) words.push(this.vocabulary.use(word));
    projects.current.push(1);
    projects.locality.push(this.localities.numberOf(row.locality));
    projects.score.push(row.score);
    projects.possession.push(millis(row.possession));
    projects.lat.push(row.lat);
    projects.lng.push(row.lng);
    projects.unitsEnd.push(units.type.length);
    projects.wordsEnd.push(words.length);
    this.slots.set(row.id, this.ids.push(row.id) - 1);
  }

  private retire(id: string): void {
    const slot = this.slots.get(id);
    if (slot === undefined) return;
    this.slots.delete(id);
    this.projects.current.add(slot, -1);
    for (let word = this.firstWord(slot); word < this.projects.wordsEnd.at(slot); word++)
      this.vocabulary.release(this.words.at(word));
  }
}
