import { readScreen } from './visibleScreen';

function parseFigure(text) {
  return Number(text.replace(/[^\d.]/g, ''));
}

function findNumber(texts, pattern) {
  return Number(texts.join('\n').match(pattern)?.[1] ?? 0);
}

/** Reads the figures that the English Home screen shows. */
export function readHomeFigures() {
  const buttons = readScreen().controls.filter(({ role }) => role === 'button');
  const getCardTexts = (title) => buttons.find(({ label }) => label === title).texts.slice(1);
  const vaccineTexts = getCardTexts('Vaccines');
  const daysTogetherCard = buttons.find(({ texts }) => /^days? together$/.test(texts[1]));
  return {
    overdueCount: vaccineTexts[0] === 'Overdue' ? 1 + findNumber(vaccineTexts, /and (\d+) more/) : 0,
    dueSoonCount: findNumber(vaccineTexts, /(\d+) due within 30 days/),
    monthCents: Math.round(parseFigure(getCardTexts('Month spend')[0]) * 100),
    cityCount: parseFigure(getCardTexts('Cities')[0]),
    badgeCount: parseFigure(getCardTexts('Badges')[0]),
    daysTogether: daysTogetherCard ? parseFigure(daysTogetherCard.texts[0]) : null,
  };
}
