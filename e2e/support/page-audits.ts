import { AxeBuilder } from '@axe-core/playwright';

export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`);
}

/** Finds text that leaves the window, overflows its box or breaks in the middle of a word. */
export function findClippedText(page) {
  return page.evaluate(() => {
    const clippedWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const box = node.parentElement;
      for (const match of box.checkVisibility() ? node.data.matchAll(/\p{Script=Latin}+/gu) : []) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const { left, right } = range.getBoundingClientRect();
        const isOutside = left < 0 || right > innerWidth || box.scrollWidth > box.clientWidth + 1;
        if (isOutside || range.getClientRects().length > 1) {
          clippedWords.push(match[0]);
        }
      }
    }
    return clippedWords;
  });
}
