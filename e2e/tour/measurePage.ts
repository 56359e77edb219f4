/**
 * Runs in the page. Lists the controls that are too small or have no name, and
 * the text that is cut off, too small or too faint. axe cannot judge text on a
 * gradient, so each of a gradient's colours is tried here.
 */
export function measurePage(): string[] {
  const faults: string[] = [];
  const scope =
    document.querySelector('[aria-modal=true]') ??
    document.querySelector('#app')!;
  const shown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [data-testid=map]');

  const brush = document
    .createElement('canvas')
    .getContext('2d', { willReadFrequently: true })!;
  function luminance(colour: string) {
    brush.fillStyle = colour;
    brush.fillRect(0, 0, 1, 1);
    const [red, green, blue] = [...brush.getImageData(0, 0, 1, 1).data]
      .map((byte) => byte / 255)
      .map((it) =>
        it <= 0.04045 ? it / 12.92 : ((it + 0.055) / 1.055) ** 2.4,
      );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function contrast(...colours: string[]) {
    const levels = colours.map((colour) => luminance(colour) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
  }

  function groundsOf(element: Element): string[] {
    const stops = element.querySelectorAll(':scope > [aria-hidden] > svg stop');
    if (stops.length > 0) {
      return [...stops].map((stop) => stop.getAttribute('stop-color')!);
    }
    const { backgroundColor } = getComputedStyle(element);
    return backgroundColor.startsWith('rgba')
      ? groundsOf(element.parentElement!)
      : [backgroundColor];
  }

  /** Whether a box sticks out of something that hides it and does not scroll. */
  function isCut(
    box: DOMRect,
    element: Element | null,
    axis: 'x' | 'y',
  ): boolean {
    if (!element) {
      return false;
    }
    const overflow = getComputedStyle(element).getPropertyValue(
      `overflow-${axis}`,
    );
    if (overflow === 'auto' || overflow === 'scroll') {
      return false;
    }
    const edge = element.getBoundingClientRect();
    const [start, end] =
      axis === 'x'
        ? (['left', 'right'] as const)
        : (['top', 'bottom'] as const);
    const sticksOut = box[start] < edge[start] - 2 || box[end] > edge[end] + 2;
    return (
      (overflow !== 'visible' && sticksOut) ||
      isCut(box, element.parentElement, axis)
    );
  }

  const controls =
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';
  for (const control of [...scope.querySelectorAll(controls)].filter(shown)) {
    const {
      offsetWidth: width,
      offsetHeight: height,
      ariaLabel,
    } = control as HTMLElement;
    if (!ariaLabel || Math.min(width, height) < 48) {
      faults.push(`Control "${ariaLabel}" is ${width} by ${height}`);
    }
    const box = control.getBoundingClientRect();
    if (
      isCut(box, control.parentElement, 'x') ||
      isCut(box, control.parentElement, 'y')
    ) {
      faults.push(`Control "${ariaLabel}" is cut off`);
    }
  }

  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const words = texts.currentNode.textContent!.trim();
    const element = texts.currentNode.parentElement!;
    if (!words || !shown(element) || element.closest('svg, textarea')) {
      continue;
    }
    const { color, fontSize, fontFamily } = getComputedStyle(element);
    const isBody =
      fontFamily.includes('Regular') && parseFloat(fontSize) === 17;
    const ratio = Math.min(
      ...groundsOf(element).map((ground) => contrast(color, ground)),
    );
    if (ratio < (isBody ? 7 : 4.5) || parseFloat(fontSize) < 13) {
      faults.push(`"${words}" is ${fontSize} at ${ratio.toFixed(1)}:1`);
    }
    const box = element.getBoundingClientRect();
    const overflows =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2;
    if (overflows || isCut(box, element, 'x') || isCut(box, element, 'y')) {
      faults.push(`"${words}" is cut off`);
    }
  }
  return faults;
}
