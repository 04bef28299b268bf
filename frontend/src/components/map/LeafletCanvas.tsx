'use dom';

// Expo packs this file into the phone app as a page of its own, and shows it in a webview.
import 'leaflet/dist/leaflet.css';
import './leafletCanvas.css';
import type { DOMProps } from 'expo/dom';
import { control, latLngBounds, map as createMap, type Map as Leaflet, tileLayer } from 'leaflet';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { addPins, type PinLayer } from './leafletPins';
import { type CanvasProps, CLOSEST_ZOOM } from './pins';

const WIDEST_ZOOM = 8;
/** A chosen pin is kept this far from the bottom, where its card may stand. */
const ROOM_FOR_CARD = 260;
const MARGIN = { x: 48, y: 28 };
const LONE_PIN_ZOOM = { tiles: 14, plain: 11.5 };

function openMap(element: HTMLElement, movable: boolean): Leaflet {
  const map = createMap(element, {
    attributionControl: false,
    zoomControl: movable,
    dragging: movable,
    touchZoom: movable,
    doubleClickZoom: movable,
    scrollWheelZoom: movable,
    keyboard: movable,
    boxZoom: false,
    zoomSnap: 0.1,
    minZoom: WIDEST_ZOOM,
    maxZoom: CLOSEST_ZOOM,
  });
  control.scale({ imperial: false, position: 'bottomleft' }).addTo(map);
  return map;
}

export default function LeafletCanvas(props: CanvasProps & { dom?: DOMProps }): ReactElement {
  const { pins, framing, chosenId, onChoose, onMove, tiles, landmarks, palette } = props;
  const movable = Boolean(onChoose);
  const element = useRef<HTMLDivElement>(null);
  const layer = useRef<PinLayer>(null);
  const [map, setMap] = useState<Leaflet>();

  const choose = useEffectEvent((id: string | null) => onChoose?.(id));
  const arrange = useEffectEvent(() => layer.current?.arrange(chosenId));
  const reveal = useEffectEvent(() => {
    arrange();
    const chosen = movable && pins.find(({ id }) => id === chosenId);
    if (chosen)
      map?.panInside(chosen, {
        paddingTopLeft: [MARGIN.x, MARGIN.y],
        paddingBottomRight: [MARGIN.x, ROOM_FOR_CARD],
      });
  });
  const frame = useEffectEvent((shown: Leaflet) => {
    if (!pins.length) return;
    const maxZoom = LONE_PIN_ZOOM[tiles ? 'tiles' : 'plain'];
    shown.fitBounds(latLngBounds(pins), { padding: [MARGIN.x, MARGIN.y], maxZoom, animate: false });
  });
  const moved = useEffectEvent((shown: Leaflet) => {
    const view = shown.getBounds();
    onMove?.({ south: view.getSouth(), north: view.getNorth(), west: view.getWest(), east: view.getEast() });
  });
  const redraw = useEffectEvent((shown: Leaflet) => {
    layer.current = addPins(shown, { pins, landmarks }, movable ? choose : undefined);
    arrange();
    return layer.current.remove;
  });

  useEffect(() => {
    if (!element.current) return;
    const opened = openMap(element.current, movable).setView([0, 0], WIDEST_ZOOM);
    opened.on({ click: () => choose(null), zoomend: () => arrange(), moveend: () => moved(opened) });
    // A webview starts with no size, and so does a screen that another covers.
    const sizes = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.height) return;
      opened.invalidateSize();
      setMap(opened);
    });
    sizes.observe(element.current);
    return () => {
      sizes.disconnect();
      opened.remove();
    };
  }, [movable]);

  useEffect(() => map && frame(map), [map, framing]);

  useEffect(() => {
    // The origin lets Mapbox accept a token that is restricted to it.
    const ground = map && tiles ? tileLayer(tiles, { referrerPolicy: 'origin' }).addTo(map) : null;
    return () => void ground?.remove();
  }, [map, tiles]);

  // Compared as text, since every prop is a new object after crossing into a webview.
  const content = JSON.stringify([pins, landmarks]);
  useEffect(() => map && redraw(map), [map, content]);
  useEffect(() => reveal(), [chosenId]);

  const colours = Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value]));
  return (
    <div className="pin-map" style={colours as CSSProperties}>
      <div ref={element} />
    </div>
  );
}
