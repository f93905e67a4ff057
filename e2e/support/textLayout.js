import { englishTexts } from '../../src/i18n/en';
import { slovenianTexts } from '../../src/i18n/sl';

function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

// A text that is the same in both languages is a name, such as "Booking.com".
const APP_TEXTS = new Set(listStrings(englishTexts)).symmetricDifference(
  new Set(listStrings(slovenianTexts)),
);

/**
 * Reports text that leaves its card, button or screen, and words that are split across lines.
 * Truncation is reported for the app's own texts only, since a name may be too long for its place.
 */
export async function listTextLayoutFindings(page) {
  const texts = await page.evaluate(measureTextElements);
  return texts.flatMap(({ text, isOverflowing, isTruncated, hasSplitWord }) =>
    [
      isOverflowing && `overflowing-text: ${text}`,
      isTruncated && APP_TEXTS.has(text) && `truncated-text: ${text}`,
      hasSplitWord && !isTruncated && `split-word: ${text}`,
    ].filter(Boolean),
  );
}

/** Runs in the browser. */
function measureTextElements() {
  const TEXT_SELECTOR =
    '[dir="auto"]:not(input, textarea, [aria-hidden="true"], [aria-hidden="true"] *)';
  const TOLERANCE_PX = 1;
  // An e-mail address or a URL has to break somewhere.
  const WORD_PATTERN = /(?<=^|\s)[\p{L}\p{N}\p{Sc}.,]+(?=\s|$)/gu;

  function findContainer(element) {
    const { backgroundColor, overflow } = getComputedStyle(element);
    const isContainer = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflow !== 'visible';
    return isContainer ? element : findContainer(element.parentElement);
  }

  function isOverflowing(element) {
    const container = findContainer(element.parentElement);
    const { overflowX, overflowY } = getComputedStyle(container);
    const scrollsHorizontally = overflowX === 'auto' || overflowY === 'hidden';
    const { left, right } = container.getBoundingClientRect();
    const range = document.createRange();
    range.selectNodeContents(element);
    const box = (isTruncated(element) ? element : range).getBoundingClientRect();
    return !scrollsHorizontally && Math.max(left - box.left, box.right - right) > TOLERANCE_PX;
  }

  function isTruncated({ scrollWidth, clientWidth, scrollHeight, clientHeight }) {
    return scrollWidth > clientWidth || scrollHeight > clientHeight + TOLERANCE_PX;
  }

  function hasSplitWord(textNode) {
    return [...textNode.data.matchAll(WORD_PATTERN)].some((match) => {
      const range = document.createRange();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return new Set([...range.getClientRects()].map((box) => box.top)).size > 1;
    });
  }

  const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
    (element) => element.textContent,
  );
  return elements.map((element) => ({
    text: element.textContent,
    isOverflowing: isOverflowing(element),
    isTruncated: isTruncated(element),
    hasSplitWord: [...element.childNodes].some(
      (node) => node instanceof Text && hasSplitWord(node),
    ),
  }));
}
