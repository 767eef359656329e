/**
 * Injected into the page as a script. Returns a description of each visible text that is clipped,
 * split inside a word, overlapping another or (for `isTranslated`) in English, and of each small
 * touch target.
 */
globalThis.findLayoutFaults = (isTranslated) => {
  const MIN_TOUCH_SIZE = 48;
  const TOLERANCE = 1;
  const SAMPLE_LABEL = /Uncle farm|Our house|Old roof plan|Suresh|^English$/;
  // Users must find these under their English names, in the phone's settings or on a site.
  const ENGLISH_NAME = /Text-to-speech|Actuarial Rate|Crop Insurance/g;
  const HOSTNAME = /\S+\.(in|com|org)\b/g;
  const ENGLISH_WORD = /\b[A-Za-z][a-z]{3,}\b/;

  const root = document.querySelector('[role=dialog]') ?? document.body;
  const isVisible = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const faults = [];

  function countLines(node, start, end) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0).length;
  }

  function findScrollContainer(element) {
    const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
    return isScrollable || element === root ? element : findScrollContainer(element.parentElement);
  }

  function measureOverlap(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return Math.min(width, height);
  }

  const textNodes = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.data.trim() && isVisible(node.parentElement)) textNodes.push(node);
  }

  for (const node of textNodes) {
    const text = node.data;
    const box = node.parentElement.getBoundingClientRect();
    const parentBox = node.parentElement.parentElement.getBoundingClientRect();
    const overflow = Math.max(
      box.right - parentBox.right,
      box.bottom - parentBox.bottom,
      box.right - innerWidth,
    );
    if (overflow > TOLERANCE) faults.push(`Clipped: ${text}`);
    const prose = text.replace(HOSTNAME, (hostname) => ' '.repeat(hostname.length));
    for (const { 0: word, index } of prose.matchAll(/[\p{L}\p{M}\p{N}₹,]+/gu)) {
      if (countLines(node, index, index + word.length) > 1) faults.push(`Split word: ${word}`);
    }
    if (
      isTranslated &&
      ENGLISH_WORD.test(prose.replace(ENGLISH_NAME, '')) &&
      !SAMPLE_LABEL.test(text)
    ) {
      faults.push(`English: ${text}`);
    }
  }

  const boxes = textNodes.map(({ data, parentElement }) => ({
    text: data,
    box: parentElement.getBoundingClientRect(),
    container: findScrollContainer(parentElement),
  }));
  boxes.forEach((first, index) => {
    for (const second of boxes.slice(index + 1)) {
      if (
        first.container === second.container &&
        measureOverlap(first.box, second.box) > TOLERANCE
      ) {
        faults.push(`Overlap: ${first.text} / ${second.text}`);
      }
    }
  });

  const controls = root.querySelectorAll(
    'button, input, [role=radio], [role=checkbox], [role=switch]',
  );
  for (const control of [...controls].filter(isVisible)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TOUCH_SIZE - TOLERANCE) {
      faults.push(`Small target: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return [...new Set(faults)];
};
