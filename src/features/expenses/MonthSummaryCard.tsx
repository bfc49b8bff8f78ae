import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ExpenseSummary } from '../../data/repositories/expenses';
import { useFormatter } from '../../i18n/FormatterContext';
import {
  Card,
  Column,
  DONUT_THICKNESS,
  DonutChart,
  getFittingScale,
  Icon,
  Pill,
  Row,
  SCREEN_MARGIN,
  Text,
  TOUCH_TARGET,
  Touchable,
  useTheme,
} from '../../ui';
import { listCategoryShares } from './categoryShares';
import { LegendItem } from './LegendItem';
import { MonthDetailsSheet } from './MonthDetailsSheet';
import { MonthNavigator } from './MonthNavigator';
import { describeChange } from './spendingText';

const MAX_DONUT_SIZE = 164;
const DONUT_WINDOW_FRACTION = 0.42;
const HOLE_MARGIN = 8;
/** A total that would be smaller than this in the hole of the donut goes above the donut instead. */
const MIN_HOLE_SCALE = 0.7;
/** The window's width that the card's content does not have. */
const CARD_INSETS = 2 * (SCREEN_MARGIN + 16);

function Total({ text, maxScale }: { text: string; maxScale: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="group" align="center" aria-label={`${t('expenses.total')} ${text}`}>
      <Text variant="caption" color="textMuted">
        {t('expenses.total')}
      </Text>
      <Text variant="title" maxScale={maxScale} align="center">
        {text}
      </Text>
    </Column>
  );
}

export function MonthSummaryCard({ summary }: { summary: ExpenseSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const windowWidth = useWindowDimensions().width;
  const donutSize = Math.min(MAX_DONUT_SIZE, windowWidth * DONUT_WINDOW_FRACTION);
  const categories = listCategoryShares(summary, formatter);
  const totalText = formatter.formatMoney(summary.totalCents);
  const holeScale = getFittingScale(totalText, 'title', donutSize - 2 * (DONUT_THICKNESS + HOLE_MARGIN));
  const isTotalInHole = !isLargeText && holeScale >= MIN_HOLE_SCALE;
  const changeText = describeChange(summary, formatter);

  return (
    <Card style={[styles.card, categories.length === 0 && styles.cardWithoutFooter]}>
      <MonthNavigator summary={summary} />
      {!isTotalInHole && (
        <Total text={totalText} maxScale={getFittingScale(totalText, 'title', windowWidth - CARD_INSETS)} />
      )}
      <Row wrap gap={14} justify="center" style={!isTotalInHole && styles.chartBelowTotal}>
        <DonutChart
          size={donutSize}
          slices={categories.map(({ totalCents, color }) => ({ value: totalCents, color }))}
        >
          {isTotalInHole ? (
            <Total text={totalText} maxScale={holeScale} />
          ) : (
            <Icon icon={Wallet} color="expenses" size={32} />
          )}
        </DonutChart>
        <Column gap={7} style={{ flexGrow: 1, width: isLargeText ? '100%' : 120 }}>
          {categories.length === 0 && (
            <Text color="textMuted" align="center">
              {t('expenses.noSpending')}
            </Text>
          )}
          {categories.map(({ name, color, shareText }) => (
            <Row
              key={name}
              accessible
              role="group"
              aria-label={`${name} ${shareText}`}
              gap={8}
              justify="space-between"
            >
              <LegendItem label={name} color={color} />
              <Text variant="label" strong style={styles.share}>
                {shareText}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
      {categories.length > 0 && (
        <Row wrap style={styles.footer}>
          {changeText !== null && <Pill tone="expenses" label={changeText} />}
          <Touchable onPress={() => setAreDetailsOpen(true)} style={styles.detailsButton}>
            <Text variant="label" strong color="primary">
              {t('expenses.details')}
            </Text>
            <Icon icon={ChevronRight} color="primary" size={16} />
          </Touchable>
        </Row>
      )}
      {areDetailsOpen && <MonthDetailsSheet summary={summary} onClose={() => setAreDetailsOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 4 },
  cardWithoutFooter: { paddingBottom: 16 },
  chartBelowTotal: { marginTop: 8 },
  share: { flexShrink: 0 },
  footer: { minHeight: TOUCH_TARGET },
  detailsButton: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 8 },
});
