// Sizes text as a phone does. A browser would widen an element to its longest word.
const NATIVE_TEXT_WIDTH_CSS =
  ':where(div[dir=auto]) { flex-shrink: 0; min-width: 0; max-width: 100% }';

// Runs in the page.
function listBrokenWords(rootElement) {
  const brokenWords = [];
  const walker = document.createTreeWalker(rootElement, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    for (const { 0: word, index } of textNode.data.matchAll(/\p{L}+|\$?\d+([.,]\d+)*/gu)) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) brokenWords.push(word);
    }
  }
  return brokenWords;
}

/** Resolves to the words and amounts of the app's `page` that span more than one line. */
export async function findBrokenWords(page) {
  await page.addStyleTag({ content: NATIVE_TEXT_WIDTH_CSS });
  return page.locator('body').evaluate(listBrokenWords);
}
