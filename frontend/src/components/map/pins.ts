import type { Point } from '@rel/domain/rules/geo';
import type { Palette } from '@rel/domain/palette';

export interface Pin extends Point {
  id: string;
  /** The few characters that the pin shows. */
  label: string;
  /** What a screen reader says. */
  accessibilityLabel: string;
}

export type Landmark = Point & { name: string };

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export interface PinsProps {
  /** The most important first: where two would overlap, the later one shrinks to a dot. */
  pins: Pin[];
  /** The map frames all its pins when it opens, and whenever this changes. */
  framing?: string;
  chosenId?: string;
  /** Gets null for a tap beside the pins. Without it the map is a still picture. */
  onChoose?(id: string | null): void;
  onMove?(bounds: Bounds): void;
}

/** Plain data only, since on a phone it may cross into a webview. */
export interface CanvasProps extends PinsProps {
  tiles: string | null;
  /** Locality names, drawn for orientation when there are no tiles. */
  landmarks: Landmark[];
  palette: Palette;
}

export const CLOSEST_ZOOM = 18;

export function tileTemplate(token: string, dark: boolean): string {
  const style = dark ? 'dark-v11' : 'streets-v12';
  return `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(token)}`;
}

export interface Spot {
  id: string;
  label: string;
  x: number;
  y: number;
}

const LABEL = { perCharacter: 7.5, padding: 22, height: 28 };

const widthOf = ({ label }: Spot): number => label.length * LABEL.perCharacter + LABEL.padding;

/**
 * The spots, in pixels, whose labels overlap no label before them, by id. Spots with one id are
 * alternatives, of which the first that fits is taken.
 */
export function placeLabels(spots: Spot[]): Map<string, Spot> {
  const placed: Spot[] = [];
  for (const spot of spots) {
    const blocks = (other: Spot): boolean =>
      other.id === spot.id ||
      (Math.abs(other.y - spot.y) < LABEL.height &&
        Math.abs(other.x - spot.x) < (widthOf(other) + widthOf(spot)) / 2);
    if (!placed.some(blocks)) placed.push(spot);
  }
  return new Map(placed.map((spot) => [spot.id, spot]));
}
