.pin-map,
.pin-map > div {
  position: absolute;
  inset: 0;
}

.pin-map .leaflet-container {
  background: radial-gradient(var(--outline) 1.2px, transparent 1.4px) 0 0 / 18px 18px var(--variant);
  font:
    700 13px/18px system-ui,
    sans-serif;
}

.pin-map .pin,
.pin-map .landmark {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
}

.pin-map .pin {
  padding: 9px 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: inherit;
}

.pin-map .pin span {
  display: block;
  max-width: 220px;
  padding: 5px 10px;
  overflow: hidden;
  border: 1px solid var(--success);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 4px -1px var(--scrim);
  color: var(--successText);
  text-overflow: ellipsis;
}

.pin-map .pin.dot {
  padding: 9px;
}

.pin-map .pin.dot span {
  padding: 5px;
  border: 2px solid var(--card);
  background: var(--success);
  font-size: 0;
  line-height: 0;
}

.pin-map .pin.chosen span {
  border-color: var(--card);
  background: var(--primary);
  color: var(--onPrimary);
}

/* A lone place stands above its exact spot. */
.pin-map .pin.pointing {
  transform: translate(-50%, -100%);
}

.pin-map .pin.pointing::after {
  position: absolute;
  bottom: -8px;
  left: calc(50% - 8px);
  border: 8px solid transparent;
  border-top: 11px solid var(--primary);
  content: '';
}

.pin-map .landmark {
  color: var(--quietText);
  font-size: 11px;
  font-weight: 500;
}

.pin-map .leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 12px;
  box-shadow: none;
}

.pin-map .leaflet-container .leaflet-bar a {
  width: 48px;
  height: 48px;
  border-color: var(--outline);
  background: var(--card);
  color: var(--text);
  font:
    24px/46px system-ui,
    sans-serif;
}

.pin-map .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  border-color: var(--fieldOutline);
  background: var(--variant);
  color: var(--quietText);
  font-size: 11px;
  font-weight: 500;
  text-shadow: none;
}
