import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getYearRange,
  shiftMonth,
} from '../../../domain/dates';
import { getStartDate } from '../../../domain/petAge';
import { useFormatter } from '../../../i18n/FormatterContext';
import { LIGHT_COLORS } from '../../../ui';
import { ArtBox, ArtText, useArtScale } from '../../common';
import { PageFrame, type PageProps, Panel } from './PageFrame';

const COLUMN_WIDTH = 8.2;
const ROW_HEIGHT = 15;
const MONTH_COUNT = 12;
const DOT_STYLES = {
  outside: { color: LIGHT_COLORS.border, radius: 1.6 },
  together: { color: LIGHT_COLORS.brandAccent, radius: 2.7 },
  memory: { color: LIGHT_COLORS.diary, radius: 3.7 },
};

function drawDot(date: CalendarDate, radius: number): string {
  const x = (Number(date.slice(8)) - 0.5) * COLUMN_WIDTH;
  const y = (Number(date.slice(5, 7)) - 0.5) * ROW_HEIGHT;
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** One dot a day, one row a month. */
function YearDots({ content: { pet, year, endDate, diaryEntries, checkIns } }: PageProps): ReactElement {
  const formatter = useFormatter();
  const scale = useArtScale();
  const { from, to } = getYearRange(year);
  const dates = Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => shiftMonth(`${year}-01`, index));
  const memoryDates = new Set([...diaryEntries, ...checkIns].map((record) => record.date));
  const startDate = getStartDate(pet) ?? from;
  const [width, height] = [31 * COLUMN_WIDTH, MONTH_COUNT * ROW_HEIGHT];

  function classifyDate(date: CalendarDate): keyof typeof DOT_STYLES {
    if (memoryDates.has(date)) return 'memory';
    return date >= startDate && date <= endDate ? 'together' : 'outside';
  }

  return (
    <ArtBox style={{ flexDirection: 'row', justifyContent: 'space-between' }}>
      <ArtBox style={{ flex: 1 }}>
        {months.map((month) => (
          <ArtText key={month} size={9} color="textMuted" style={{ lineHeight: ROW_HEIGHT }}>
            {formatter.formatMonth(month, 'shortMonth')}
          </ArtText>
        ))}
      </ArtBox>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {Object.entries(DOT_STYLES).map(([kind, { color, radius }]) => (
          <Path
            key={kind}
            fill={color}
            d={dates
              .filter((date) => classifyDate(date) === kind)
              .map((date) => drawDot(date, radius))
              .join('')}
          />
        ))}
      </Svg>
    </ArtBox>
  );
}

export function DaysPage({ content }: PageProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { pet, year, daysTogether, endDate } = content;
  const startDate = getStartDate(pet);
  const hasCount = daysTogether !== null && startDate !== null;
  return (
    <PageFrame
      content={content}
      title={t('memoir.sections.days')}
      background="expensesTint"
      accent="expenses"
    >
      <ArtBox style={{ flexGrow: 1, justifyContent: 'center' }}>
        <ArtBox style={{ flexDirection: 'row', alignItems: 'baseline', gap: 8 }}>
          <ArtText font="display" size={68} color="brand">
            {hasCount ? formatter.formatNumber(daysTogether) : String(year)}
          </ArtText>
          {hasCount && (
            <ArtText font="display" size={22} color="brand">
              {t('memoir.days.unit', { count: daysTogether })}
            </ArtText>
          )}
        </ArtBox>
        <ArtText size={13}>
          {hasCount
            ? t('memoir.days.period', {
                from: formatter.formatDate(startDate),
                to: formatter.formatDate(endDate),
              })
            : t('memoir.days.withoutStart')}
        </ArtText>
      </ArtBox>
      <Panel>
        <YearDots content={content} />
        <ArtBox
          style={{
            flexDirection: 'row',
            justifyContent: 'center',
            alignItems: 'center',
            gap: 5,
            marginTop: 10,
          }}
        >
          {(['together', 'memory'] as const).flatMap((kind) => [
            <ArtBox
              key={`${kind}Dot`}
              style={{
                width: 7,
                height: 7,
                marginLeft: 6,
                borderRadius: 4,
                backgroundColor: DOT_STYLES[kind].color,
              }}
            />,
            <ArtText key={kind} size={10.5} color="textMuted">
              {t(`memoir.days.${kind}`)}
            </ArtText>,
          ])}
        </ArtBox>
      </Panel>
    </PageFrame>
  );
}
