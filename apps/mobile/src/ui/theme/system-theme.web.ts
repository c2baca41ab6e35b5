import type { Theme } from './theme';

/** Applies `theme` to what the browser draws: scroll bars, overscroll and its own toolbar. */
export function applySystemTheme({ scheme, colors }: Theme): void {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = colors.page;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}
