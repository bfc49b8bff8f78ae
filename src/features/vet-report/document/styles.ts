import { LIGHT_COLORS as COLORS } from '../../../ui/tokens';
import { toCssString } from './html';

const TAG_STYLES = (['health', 'warning', 'danger', 'map'] as const)
  .map((tone) => `.tag.${tone} { color: ${COLORS[tone]}; background: ${COLORS[`${tone}Tint`]}; }`)
  .join('\n');

/**
 * The page margin equals the one that `pdfPrinter` passes on iOS. The printable area is at least 640 × 950 CSS
 * pixels on both platforms. iOS does not draw the footer, so nothing is stated only there.
 */
export function createStyles(footerText: string): string {
  return `
@page {
  size: A4;
  margin: 40pt;
  @bottom-left { content: ${toCssString(footerText)}; font: 10px sans-serif; color: ${COLORS.textMuted}; }
  @bottom-right { content: counter(page) " / " counter(pages); font: 10px sans-serif; color: ${COLORS.textMuted}; }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0; color: ${COLORS.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
  font: 12.5px/1.42 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
}
h1, h2 { margin: 0; font-family: Georgia, "Noto Serif", serif; font-weight: 600; }
h1 { font-size: 30px; line-height: 1.2; }
h2 { margin-bottom: 6px; font-size: 16px; color: ${COLORS.brand}; break-after: avoid; }
section { margin-top: 20px; }
strong { font-weight: 600; }
.muted { color: ${COLORS.textMuted}; }
.unbroken, figure { break-inside: avoid; }
.date { white-space: nowrap; }

header { display: flex; align-items: center; gap: 16px; padding-bottom: 14px; border-bottom: 2px solid ${COLORS.brand}; }
header img { flex: none; width: 68px; height: 68px; border-radius: 50%; object-fit: cover; }
.patient { flex: 1; }
.summary { max-width: 40%; text-align: right; }
.summary strong { font-size: 15px; color: ${COLORS.brand}; }

dl { display: flex; flex-wrap: wrap; margin: 2px 0 0; }
dl > div { width: 33.3%; padding: 10px 12px 0 0; }
dt, th { font-size: 10.5px; font-weight: 600; color: ${COLORS.textMuted}; }
dd { margin: 0; }
.allergies { margin-top: 14px; padding: 9px 12px; border-radius: 8px; background: ${COLORS.dangerTint}; }
.allergies strong { margin-right: 8px; color: ${COLORS.danger}; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 6px 12px 6px 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${COLORS.border}; }
th { padding-top: 2px; padding-bottom: 4px; border-bottom-color: ${COLORS.textMuted}; }
th:last-child, td:last-child { padding-right: 0; }
.tag { padding: 1px 7px; border-radius: 9px; font-size: 10.5px; font-weight: 600; white-space: nowrap; }
${TAG_STYLES}

.weight { display: flex; align-items: flex-start; gap: 24px; }
.weight svg { flex: none; font-size: 10.5px; fill: ${COLORS.textMuted}; }
.weight .recent { flex: 1; }
.weight td { padding-top: 3px; padding-bottom: 3px; }

.photos { margin-top: 0; break-before: page; }
figure { margin: 0 0 20px; }
figcaption { padding: 6px 0; }
figure img { display: block; margin: 0 auto; max-width: 100%; max-height: 860px; border: 1px solid ${COLORS.border}; }
.source { margin: 18px 0 0; font-size: 10.5px; }
`;
}
