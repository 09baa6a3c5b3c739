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

/** The words of the topmost layer that span several lines. Addresses and codes may break, and are not listed. */
export function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      if (node.parentElement?.closest('[aria-hidden=true], [inert]')) continue;
      for (const { 0: word, index } of node.data.matchAll(/(?<!\S)\p{L}+(?=\p{P}?(\s|$))/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
