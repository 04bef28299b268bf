import type { Point } from '@rel/domain/rules/geo';
import { divIcon, layerGroup, type Map as Leaflet, marker, type Marker } from 'leaflet';
import { type Landmark, type Pin, type Spot, placeLabels } from './pins';

const ABOVE_DOTS = 10_000;
const POINTING_LIFT = 20;
/** Vertical offsets in pixels, tried in order until a locality's name overlaps no pin. */
const LANDMARK_DROPS = [0, 15, -15, 30, -30];

export interface PinLayer {
  /** Decides which pins show their label at this zoom. */
  arrange(chosenId?: string): void;
  remove(): void;
}

interface Drawn {
  id: string;
  label: string;
  at: Marker;
  element: HTMLElement;
}

function draw(id: string, label: string, point: Point, element: HTMLElement, interactive: boolean): Drawn {
  // Leaflet would parse a string as HTML.
  element.appendChild(document.createElement('span')).textContent = label;
  const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
  return { id, label, element, at: marker(point, { icon, interactive, keyboard: false }) };
}

function drawPin(pin: Pin, onChoose?: (id: string) => void): Drawn {
  const element = document.createElement(onChoose ? 'button' : 'div');
  element.className = onChoose ? 'pin' : 'pin pointing';
  if (onChoose) element.setAttribute('aria-label', pin.accessibilityLabel);
  const drawn = draw(pin.id, pin.label, pin, element, Boolean(onChoose));
  drawn.at.on('click', () => onChoose?.(pin.id));
  return drawn;
}

function drawLandmark(landmark: Landmark): Drawn {
  const element = document.createElement('div');
  element.className = 'landmark';
  element.setAttribute('aria-hidden', 'true');
  return draw(landmark.name, landmark.name, landmark, element, false);
}

export function addPins(
  map: Leaflet,
  content: { pins: Pin[]; landmarks: Landmark[] },
  onChoose?: (id: string) => void,
): PinLayer {
  const pins = content.pins.map((pin) => drawPin(pin, onChoose));
  const landmarks = content.landmarks.map(drawLandmark);
  const layer = layerGroup([...pins, ...landmarks].map(({ at }) => at)).addTo(map);
  return {
    arrange(chosenId): void {
      const spotOf = ({ id, label, at }: Drawn, drop = 0): Spot => ({
        id,
        label,
        ...map.project(at.getLatLng()).add([0, drop]),
      });
      const labelSpots = placeLabels([
        ...pins.map((pin) => spotOf(pin, onChoose ? 0 : -POINTING_LIFT)),
        ...landmarks.flatMap((landmark) => LANDMARK_DROPS.map((drop) => spotOf(landmark, drop))),
      ]);
      for (const landmark of landmarks) {
        const spot = labelSpots.get(landmark.id);
        landmark.element.hidden = !spot;
        if (spot) landmark.element.style.top = `${spot.y - spotOf(landmark).y}px`;
      }
      for (const { id, at, element } of pins) {
        const chosen = id === chosenId;
        element.classList.toggle('dot', !chosen && !labelSpots.has(id));
        element.classList.toggle('chosen', chosen);
        if (onChoose) element.setAttribute('aria-pressed', String(chosen));
        at.setZIndexOffset(ABOVE_DOTS * (chosen ? 3 : labelSpots.has(id) ? 2 : 1));
      }
    },
    remove: () => void layer.remove(),
  };
}
