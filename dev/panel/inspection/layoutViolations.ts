import { MIN_TOUCH_TARGET } from '@shiftlark/frontend/src/constants/theme';

const CONTROL_SELECTOR =
  'button, input, textarea, [role="button"], [role="tab"], [role="switch"], [role="checkbox"], [role="radio"], [role="menuitem"], [role="link"]';
const TOLERANCE_PX = 1;
/** Longer text, such as a name or a message preview, may end in an ellipsis. */
const MAX_UNTRUNCATED_LENGTH = 30;
/** Longer words, such as an e-mail address, may break across lines. */
const UNBREAKABLE_WORD_PATTERN = /(?<!\S)[\p{L}\d$:,.’]{2,12}(?!\S)/gu;

function listVisibleElements(selector: string): HTMLElement[] {
  return Array.from(document.querySelectorAll<HTMLElement>(selector)).filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('[aria-hidden="true"]'),
  );
}

/** A switch has the platform's size, so the pressable row around it is its touch target. */
function getTouchTarget(control: HTMLElement): HTMLElement {
  return control.role === 'switch' ? (control.closest('[tabindex]') ?? control) : control;
}

export function listSmallTouchTargets(): string[] {
  return listVisibleElements(CONTROL_SELECTOR)
    .map(getTouchTarget)
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_TOUCH_TARGET)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `touch-target: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight}`,
    );
}

/** Whether `element` overflows its parent, or a clipping ancestor that cannot scroll horizontally. */
function isOverflowing(element: HTMLElement): boolean {
  const { marginLeft, paddingLeft, paddingRight, position } = getComputedStyle(element);
  const left = element.getBoundingClientRect().left + parseFloat(paddingLeft);
  const right = element.getBoundingClientRect().right - parseFloat(paddingRight);
  const mayOverflowParent = position === 'absolute' || parseFloat(marginLeft) < 0;
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    const { overflowX } = getComputedStyle(ancestor);
    if (overflowX === 'auto') return false;
    const bounds = ancestor.getBoundingClientRect();
    const isOutside = left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX;
    const isBoundary =
      (ancestor === element.parentElement && !mayOverflowParent) || overflowX !== 'visible';
    if (isOutside && isBoundary) return true;
  }
  return false;
}

function isTruncated({ scrollWidth, clientWidth, textContent }: HTMLElement): boolean {
  return scrollWidth > clientWidth + TOLERANCE_PX && textContent.length <= MAX_UNTRUNCATED_LENGTH;
}

function hasBrokenWord(element: HTMLElement): boolean {
  const range = document.createRange();
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const match of (node as Text).data.matchAll(UNBREAKABLE_WORD_PATTERN)) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
      if (lineTops.size > 1) return true;
    }
  }
  return false;
}

const TEXT_RULES = {
  'text-overflow': isOverflowing,
  'text-truncated': isTruncated,
  'word-broken': hasBrokenWord,
};

export function listClippedText(): string[] {
  return listVisibleElements('[dir="auto"]:not(input, textarea)').flatMap((element) =>
    Object.entries(TEXT_RULES)
      .filter(([, isViolated]) => isViolated(element))
      .map(([ruleId]) => `${ruleId}: "${element.textContent}"`),
  );
}
