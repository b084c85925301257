import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 700;

/** The browser has no text size setting, so this enlarges each text element that it has not enlarged yet. */
function scaleText(textScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]:not([data-scaled])')) {
    if (element.style.fontFamily.includes('ionicons')) continue;
    const fontSize = parseFloat(element.style.fontSize);
    // The app caps the scale of its smallest and largest type.
    const scale = fontSize <= 11 || fontSize > 26 ? Math.min(textScale, 1.1) : textScale;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * scale}px`;
    if (element.style.lineHeight)
      element.style.lineHeight = `${parseFloat(element.style.lineHeight) * scale}px`;
  }
}

export async function captureScreen(page: Page, path: string, textScale: number): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (textScale !== 1) await page.evaluate(scaleText, textScale);
  await page.evaluate(() =>
    document.activeElement?.matches('input, textarea')
      ? undefined
      : (document.activeElement as HTMLElement).blur(),
  );
  // Playwright can scroll the document to reach a control, which a phone cannot do.
  await page.evaluate(() => window.scrollTo(0, 0));
  await page.screenshot({ path });
}
