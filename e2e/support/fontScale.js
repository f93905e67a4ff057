// react-native-web ignores the system's font scale and the props of Text that limit it.
const BUNDLE_PATTERN = '**/_expo/static/js/web/*.js';

/** Makes `useWindowDimensions` return `fontScale`, which react-native-web fixes at 1. */
export function overrideWindowFontScale(context, fontScale) {
  return context.route(BUNDLE_PATTERN, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

/**
 * Sizes the page's current text as a phone does at `fontScale`, following `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function applyFontScale(page, fontScale) {
  return page.evaluate(resizeTextElements, fontScale);
}

/** Runs in the browser. */
function resizeTextElements(fontScale) {
  const MIN_FITTED_SCALE = 0.5;
  const FITTING_STEP = 0.02;

  /** Merges the props of the React components that render `element` and no other element. */
  function getComponentProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let props = {};
    for (let fiber = element[fiberKey].return; !fiber.stateNode; fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  // An animation overrides the inline style without changing it, so it can be undone.
  function setScale({ element, fontSize, lineHeight }, scale) {
    const keyframe = {
      fontSize: `${fontSize * scale}px`,
      lineHeight: Number.isNaN(lineHeight) ? 'normal' : `${lineHeight * scale}px`,
    };
    element.animate(keyframe, { fill: 'forwards' });
  }

  function isTruncated(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width > element.getBoundingClientRect().width;
  }

  const elements = [...document.querySelectorAll('[dir="auto"]')];
  for (const animation of elements.flatMap((element) => element.getAnimations())) {
    animation.cancel();
  }
  const texts = elements.map((element) => {
    const props = getComponentProps(element);
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const style = getComputedStyle(element);
    return {
      element,
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
      scale: Math.min(fontScale, maxScale ?? fontScale),
      isFitted: props.adjustsFontSizeToFit,
    };
  });
  for (const text of texts.filter(({ scale }) => scale !== 1)) setScale(text, text.scale);
  for (const text of texts.filter(({ isFitted }) => isFitted)) {
    while (isTruncated(text.element) && text.scale > MIN_FITTED_SCALE) {
      text.scale -= FITTING_STEP;
      setScale(text, text.scale);
    }
  }
}
