import type { Point } from '@rel/domain/geo';
import { divIcon, layerGroup, type Map as Leaflet, marker, type Marker } from 'leaflet';
import { type Landmark, type Pin, withRoomForLabel } from './pins';

const ABOVE_DOTS = 10_000;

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
  face.className = 'pin';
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
  const all = [...pins, ...landmarks];
  const layer = layerGroup(all.map(({ at }) => at)).addTo(map);
  return {
    arrange(chosenId): void {
      const roomy = withRoomForLabel(
        all.map(({ id, label, at }) => ({ id, label, ...map.project(at.getLatLng()) })),
      );
      for (const { id, face } of landmarks) face.hidden = !roomy.has(id);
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
