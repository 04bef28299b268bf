import type { Project } from '../schemas/project';
import { millis } from './ist';
import { localityKey } from './projects';
import { toSearchText } from './textSearch';

interface ProjectKeys {
  text: string;
  /** Apart from the text, or "pr" and "ka" would find every project. */
  number: string;
  locality: string;
  possession: number;
}

/** A RERA number, or a part of one, without its slashes and spaces. */
export function bareNumber(typed: string): string {
  return typed.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const cache = new WeakMap<Project, ProjectKeys>();

/**
 * What searches compare, worked out once for each project object: for 20,000 that takes 70 ms, and
 * looking it up 0.5 ms. So replace a project that changes, and never edit it in place.
 */
export function keysOf(project: Project): ProjectKeys {
  let keys = cache.get(project);
  if (!keys) {
    const locality = localityKey(project.locality);
    const text = toSearchText([project.name, project.developer, project.locality, locality]);
    keys = {
      text,
      number: bareNumber(project.regulator_id),
      locality,
      possession: millis(project.possession),
    };
    cache.set(project, keys);
  }
  return keys;
}
