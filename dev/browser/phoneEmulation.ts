import { Dimensions } from 'react-native';

function addStyles(css: string): void {
  const element = document.createElement('style');
  element.textContent = css;
  document.head.append(element);
}

/** Makes `textAlign: 'left'` in a StyleSheet follow the layout direction, as it does on a phone. */
export function emulateStartAlignment(): void {
  for (const sheet of document.styleSheets) {
    for (const rule of sheet.cssRules) {
      if (rule instanceof CSSStyleRule && rule.style.textAlign === 'left') {
        rule.style.textAlign = 'var(--start-side, left)';
      }
    }
  }
  addStyles('html[dir="rtl"] { --start-side: right }');
}

/** Emulates the phone's text size. Chromium honours `text-size-adjust` only in mobile emulation. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  addStyles(`
    body { text-size-adjust: ${fontScale * 100}% }
    [style*="MaterialDesignIcons"], [aria-hidden="true"] > div[dir] { text-size-adjust: 100% }
  `);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });
}
