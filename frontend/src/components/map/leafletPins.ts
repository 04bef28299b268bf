import type { Point } from '@rel/domain/rules/geo';
import { divIcon, layerGroup, type Map as Leaflet, marker, type Marker } from 'leaflet';
import { type Landmark, type Pin, type Spot, withRoomForLabel } from './pins';

const ABOVE_DOTS = 10_000;
const POINTING_LIFT = 20;
/** A locality's name steps aside by this many pixels for the pins that stand in it. */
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
  face: HTMLElement;
}

function draw(id: string, label: string, point: Point, face: HTMLElement, interactive: boolean): Drawn {
  // Leaflet would parse a string as HTML.
  face.appendChild(document.createElement('span')).textContent = label;
  const icon = divIcon({ html: face, className: '', iconSize: [0, 0] });
  return { id, label, face, at: marker(point, { icon, interactive, keyboard: false }) };
}

function drawPin(pin: Pin, onChoose?: (id: string) => void): Drawn {
  const face = document.createElement(onChoose ? 'button' : 'div');
  face.className = onChoose ? 'pin' : 'pin pointing';
  if (onChoose) face.setAttribute('aria-label', pin.spoken);
  const drawn = draw(pin.id, pin.label, pin, face, Boolean(onChoose));
  drawn.at.on('click', () => onChoose?.(pin.id));
  return drawn;
}

function drawLandmark(landmark: Landmark): Drawn {
  const face = document.createElement('div');
  face.className = 'landmark';
  face.setAttribute('aria-hidden', 'true');
  return draw(landmark.name, landmark.name, landmark, face, false);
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
      const roomy = withRoomForLabel([
        ...pins.map((pin) => spotOf(pin, onChoose ? 0 : -POINTING_LIFT)),
        ...landmarks.flatMap((landmark) => LANDMARK_DROPS.map((drop) => spotOf(landmark, drop))),
      ]);
      for (const landmark of landmarks) {
        const spot = roomy.get(landmark.id);
        landmark.face.hidden = !spot;
        if (spot) landmark.face.style.top = `${spot.y - spotOf(landmark).y}px`;
      }
      for (const { id, at, face } of pins) {
        const chosen = id === chosenId;
        face.classList.toggle('dot', !chosen && !roomy.has(id));
        face.classList.toggle('chosen', chosen);
        if (onChoose) face.setAttribute('aria-pressed', String(chosen));
        at.setZIndexOffset(ABOVE_DOTS * (chosen ? 3 : roomy.has(id) ? 2 : 1));
      }
    },
    remove: () => void layer.remove(),
  };
}
