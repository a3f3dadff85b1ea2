import { palettes, radius, size, space, textSize } from '@mbi/domain';

const ROOT_FONT_PX = 16;

function variables<Value>(
  tokens: Record<string, Value>,
  prefix: string,
  format: (value: Value) => string,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}${name}: ${format(value)};`)
    .join('');
}

/** The app's tokens as CSS variables: --ink, --space-md, --radius-sm, --text-body, --size-row. */
export function applyTokens(): void {
  const px = (value: number): string => `${value}px`;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root {
      ${variables({ ...palettes.light }, '', String)}
      ${variables(space, 'space-', px)}
      ${variables(radius, 'radius-', px)}
      ${variables(size, 'size-', px)}
      ${variables(textSize, 'text-', value => `${value / ROOT_FONT_PX}rem`)}
    }
    @media (prefers-color-scheme: dark) {
      :root { ${variables({ ...palettes.dark }, '', String)} }
    }`);
  document.adoptedStyleSheets = [sheet];
}
