/** Longer than a double click, and than the time that it takes to notice a change and not click. */
const GUARD_MS = 600;

const CONTROLS = 'button, a[href]';

interface VacatedArea {
  control: Element;
  area: DOMRect;
  at: number;
}

/** Makes the pointer pass over `control` for a moment. The keyboard still reaches it. */
export function ignoreClicksBriefly(control: Element): void {
  control.animate({ pointerEvents: ['none', 'none'] }, GUARD_MS);
}

const overlap = (a: DOMRect, b: DOMRect): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const samePosition = (a?: DOMRect, b?: DOMRect): boolean => a?.x === b?.x && a?.y === b?.y;

/** The controls on screen that can be clicked: those of the open dialog, or else the page's. */
function measureControls(): Map<Element, DOMRect> {
  const topLayer = document.querySelector('[role=dialog]') ?? document;
  const viewport = new DOMRect(0, 0, innerWidth, innerHeight);
  return new Map(
    [...topLayer.querySelectorAll(CONTROLS)]
      .map((control) => [control, control.getBoundingClientRect()] as const)
      .filter(([, area]) => overlap(area, viewport)),
  );
}

/**
 * Keeps a click from landing on a control that it was not aimed at. A button or link that has just taken
 * another's place on screen ignores clicks briefly: a row slid up, or a dialog opened or closed.
 */
export function installClickGuard(): void {
  let areas = measureControls();
  let vacated: VacatedArea[] = [];

  function guardMovedControls(): void {
    const [previous, now] = [areas, performance.now()];
    areas = measureControls();
    vacated = vacated.filter(({ at }) => now - at < GUARD_MS);
    for (const [control, area] of previous)
      if (!samePosition(area, areas.get(control))) vacated.push({ control, area, at: now });
    for (const [control, area] of areas) {
      // A control that is being pressed was aimed at.
      if (samePosition(area, previous.get(control)) || control.matches(':active')) continue;
      if (vacated.some((old) => old.control !== control && overlap(old.area, area)))
        ignoreClicksBriefly(control);
    }
  }

  new MutationObserver(guardMovedControls).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class', 'style'],
  });
  // The user's own scrolling and resizing surprise nobody.
  for (const type of ['scroll', 'resize'])
    addEventListener(type, () => (areas = measureControls()), { capture: true, passive: true });
}
