import type { Page } from '@playwright/test';

/** Scales the text but not the layout, as a phone's text size setting does. Call it before the page loads. */
export async function setTextScale(page: Page, textScale: number) {
  await page.addInitScript((scale) => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(/(?<=font-size:|line-height:)[\d.]+(?=px)/g, (size) => String(+size * scale));
      return insertRule.call(this, scaledRule, index);
    };
  }, textScale);
}
