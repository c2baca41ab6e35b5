/** Runs in the browser. Describes each horizontal overflow and each target under 44 px. */
export function measureLayout() {
  const MIN_TARGET_SIZE = 44;
  const SKIPPED_SELECTOR = '[inert], [data-modal-region][aria-hidden=true], svg';
  const TARGET_SELECTOR = `a[href], button, input, select, textarea, summary, [role=button],
    [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=menuitem]`;
  const problems: string[] = [];

  function describeElement(element: Element) {
    const name = element.getAttribute('aria-label') ?? element.textContent ?? '';
    return `<${element.localName}> "${name.slice(0, 40)}"`;
  }

  /** WCAG exempts a link inside a sentence, and a disabled control cannot be pressed. */
  function isTarget(element: Element, style: CSSStyleDeclaration) {
    return (
      element.matches(TARGET_SELECTOR) &&
      !element.matches(':disabled, [aria-disabled=true]') &&
      style.display !== 'inline'
    );
  }

  /** A map and a one-axis rail extend past the viewport by design. */
  function isPannable(element: Element, { overflowX, overflowY }: CSSStyleDeclaration) {
    return (
      element.matches('.leaflet-container') || (overflowX === 'auto' && overflowY === 'hidden')
    );
  }

  function visitElement(element: Element, canOverflow: boolean) {
    const style = getComputedStyle(element);
    if (element.matches(SKIPPED_SELECTOR) || style.display === 'none') return;
    const { left, right, width, height } = element.getBoundingClientRect();

    const overflows = !canOverflow && (Math.round(left) < 0 || Math.round(right) > innerWidth);
    if (overflows) problems.push(`${describeElement(element)} extends past the viewport`);
    if (isTarget(element, style) && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      problems.push(`${describeElement(element)} measures ${width} by ${height} px`);
    }
    for (const child of element.children) {
      visitElement(child, canOverflow || overflows || isPannable(element, style));
    }
  }

  if (document.documentElement.scrollWidth > innerWidth) problems.push('the page scrolls sideways');
  visitElement(document.body, false);
  return problems;
}
