/** Runs in the page, after axe has been injected. Returns one line per violation. */
export async function findAxeViolations() {
  function isFullyVisible(element: Element) {
    return new Promise<boolean>((resolve) => {
      const observer = new IntersectionObserver(([entry]) => {
        observer.disconnect();
        resolve(entry.intersectionRatio > 0.99);
      });
      observer.observe(element);
    });
  }

  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    elementRef: true,
  });
  const lines: string[] = [];
  for (const { id, nodes } of violations) {
    for (const { element, html } of nodes) {
      // This rule compares a label with the text that is currently visible, so
      // it misreports a row whose middle line is scrolled out of view.
      const isFalsePositive =
        id === 'label-content-name-mismatch' &&
        !(await isFullyVisible(element));
      if (!isFalsePositive) {
        lines.push(`${id}: ${html.slice(0, 160)}`);
      }
    }
  }
  return lines;
}
