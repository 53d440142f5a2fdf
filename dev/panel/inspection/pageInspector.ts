import type { NavigationProp, ParamListBase, Route } from '@react-navigation/native';

import { listEnclosingProps } from './componentProps';
import { emulateFontScale } from './fontScale';
import { listClippedText, listSmallTouchTargets } from './layoutViolations';

const STABLE_FRAME_COUNT = 4;

function getCenterElement(): Element {
  return document.elementFromPoint(innerWidth / 2, innerHeight / 2) ?? document.body;
}

function getScreenName(): string | undefined {
  return listEnclosingProps<Route<string>>(getCenterElement(), 'route')[0]?.name;
}

/** The screens of every navigator that encloses the open screen. */
function listRegisteredScreens(): string[] {
  return listEnclosingProps<NavigationProp<ParamListBase>>(
    getCenterElement(),
    'navigation',
  ).flatMap((navigation) => navigation.getState().routeNames);
}

/** Resolves when renders and animations have stopped changing the DOM. */
async function waitForStableDom(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  while (stableFrameCount++ < STABLE_FRAME_COUNT) await new Promise(requestAnimationFrame);
  observer.disconnect();
}

/** Exposes the functions that `BrowserPhone` and the screen checks call inside the page. */
export function installPageInspector(): void {
  const pageInspector = {
    getScreenName,
    listClippedText,
    listRegisteredScreens,
    listSmallTouchTargets,
    setFontScale: emulateFontScale(),
    waitForStableDom,
  };
  Object.assign(window, { pageInspector });
}
