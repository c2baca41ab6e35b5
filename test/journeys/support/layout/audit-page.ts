import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { waitForPaint } from './app-navigation';
import { measureLayout } from './measure-layout';

/** The smallest is last, so that axe and the next screen run at that size. */
const viewports = [
  { width: 820, height: 1180 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];

/** The only axe rules whose result depends on the colour scheme. */
const colorRuleIds = ['color-contrast', 'link-in-text-block'];

/** Runs `ruleIds`, or else every rule. axe is injected once per document. */
export async function listSeriousViolations(page: Page, ruleIds?: string[]) {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }, ruleIds);
}

/** Checks the layout at each viewport, and accessibility in both colour schemes. */
export async function auditPage(page: Page, name: string) {
  const expectSoftly = expect.configure({ soft: true });
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await waitForPaint(page);
    // Lists and maps measure themselves again after a resize.
    await expectSoftly
      .poll(() => page.evaluate(measureLayout), `${name} at ${viewport.width} px`)
      .toEqual([]);
  }
  expectSoftly(await listSeriousViolations(page), `${name}, light`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForPaint(page);
  expectSoftly(await listSeriousViolations(page, colorRuleIds), `${name}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}
