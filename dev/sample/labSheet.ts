/** Name, result and reference range. */
type LabResult = [string, string, string];

export const EAR_SWAB_RESULTS: LabResult[] = [
  ['Malassezia (per field)', '2', '0–2'],
  ['Cocci (per field)', '1', '0–5'],
  ['Rods (per field)', '0', '0'],
  ['Neutrophils', 'None seen', 'None'],
  ['Epithelial cells', 'Few', 'Few'],
  ['Ear mites', 'Negative', 'Negative'],
];

export const BLOOD_PANEL_RESULTS: LabResult[] = [
  ['White cells (10⁹/L)', '11.2', '5.1–16.8'],
  ['Red cells (10¹²/L)', '7.1', '5.7–8.9'],
  ['Haemoglobin (g/L)', '162', '131–205'],
  ['Platelets (10⁹/L)', '284', '148–484'],
  ['Creatinine (µmol/L)', '88', '44–159'],
  ['Urea (mmol/L)', '6.4', '2.5–9.6'],
  ['ALT (U/L)', '47', '10–125'],
  ['ALP (U/L)', '61', '23–212'],
  ['Total protein (g/L)', '66', '52–82'],
  ['Albumin (g/L)', '32', '23–40'],
];

/** Returns the SVG elements of a printed lab report on a table, in a 300 × 400 view box. */
export function drawLabSheet(title: string, results: LabResult[]): string {
  const rows = [['Test', 'Result', 'Reference'], ...results].map(
    ([name, value, range], index) => `
      <g transform="translate(0 ${112 + index * 18})" font-weight="${index === 0 ? 700 : 400}">
        <text x="44">${name}</text><text x="156">${value}</text><text x="208">${range}</text>
        <path d="M44 6h212" stroke="#D5D9DE" stroke-width="0.5"/>
      </g>`,
  );
  return `
    <rect width="300" height="400" fill="#EAE4D9"/>
    <g transform="rotate(-1 150 200)" font-family="sans-serif" font-size="7" fill="#22261F">
      <rect x="26" y="22" width="248" height="356" rx="3" fill="#fff"/>
      <text x="44" y="56" font-size="13" font-weight="700" fill="#17594F">West Lake Vets</text>
      <text x="44" y="74" font-size="9">${title}</text>
      <path d="M44 88h212" stroke="#17594F"/>
      ${rows.join('')}
      <text x="44" y="356" font-size="4.5">Results apply only to the sample received. Interpret them with the clinical findings.</text>
    </g>`;
}
