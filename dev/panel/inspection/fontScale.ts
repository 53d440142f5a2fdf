import { Dimensions } from 'react-native';

import { listEnclosingProps } from './componentProps';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SCALED_PROPERTIES = ['font-size', 'line-height'];

function getTextScale(element: Element, fontScale: number): number {
  const [allowFontScaling = true] = listEnclosingProps<boolean>(element, 'allowFontScaling');
  const [maxMultiplier] = listEnclosingProps<number>(element, 'maxFontSizeMultiplier');
  return allowFontScaling ? Math.min(fontScale, maxMultiplier || fontScale) : 1;
}

function buildScaledRule(element: HTMLElement, index: number, fontScale: number): string {
  const style = getComputedStyle(element);
  const scale = getTextScale(element, fontScale);
  const declarations = SCALED_PROPERTIES.map(
    (property) => `${property}: calc(${style.getPropertyValue(property)} * ${scale}) !important;`,
  );
  element.dataset.textIndex = String(index);
  return `[data-text-index="${index}"] { ${declarations.join(' ')} }`;
}

/**
 * Emulates a phone's text size setting, which react-native-web ignores, and returns its setter.
 * Must run before the first render, so that its Dimensions listener precedes the components'.
 */
export function emulateFontScale(): (fontScale: number) => void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let currentScale = 1;

  function scaleText(): void {
    styleElement.textContent = '';
    styleElement.textContent = Array.from(
      document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
      (element, index) => buildScaledRule(element, index, currentScale),
    ).join('\n');
  }

  const observer = new MutationObserver(scaleText);
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentScale;
  });

  return (fontScale) => {
    currentScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    scaleText();
    observer.observe(document.body, { childList: true, subtree: true });
  };
}
