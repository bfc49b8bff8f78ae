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
  Icon,
  Pill,
  Row,
  Text,
  TEXT_VARIANTS,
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
/** The mean width of a character of an amount in the display font, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const FIGURE_VARIANTS = ['title', 'heading'] as const;

type FigureVariant = (typeof FIGURE_VARIANTS)[number];

/** Returns the largest variant in which `text` fits the hole of the donut, if any does. */
function findFittingVariant(text: string, donutSize: number): FigureVariant | undefined {
  const holeWidth = donutSize - 2 * DONUT_THICKNESS - 4;
  return FIGURE_VARIANTS.find(
    (variant) => text.length * TEXT_VARIANTS[variant].fontSize * CHARACTER_WIDTH_RATIO <= holeWidth,
  );
}

interface TotalProps {
  text: string;
  variant: FigureVariant;
  maxScale: number;
}

function Total({ text, variant, maxScale }: TotalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="group" align="center" aria-label={`${t('expenses.total')} ${text}`}>
      <Text variant="caption" color="textMuted">
        {t('expenses.total')}
      </Text>
      <Text variant={variant} maxScale={maxScale} align="center">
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
  const donutSize = Math.min(MAX_DONUT_SIZE, useWindowDimensions().width * DONUT_WINDOW_FRACTION);
  const categories = listCategoryShares(summary, formatter);
  const totalText = formatter.formatMoney(summary.totalCents);
  const holeVariant = isLargeText ? undefined : findFittingVariant(totalText, donutSize);
  const changeText = describeChange(summary, formatter);

  return (
    <Card style={[styles.card, categories.length === 0 && styles.cardWithoutFooter]}>
      <MonthNavigator summary={summary} />
      {!holeVariant && <Total text={totalText} variant="title" maxScale={totalText.length > 10 ? 1 : 1.5} />}
      <Row wrap gap={14} justify="center">
        <DonutChart
          size={donutSize}
          slices={categories.map(({ totalCents, color }) => ({ value: totalCents, color }))}
        >
          {holeVariant ? (
            <Total text={totalText} variant={holeVariant} maxScale={1} />
          ) : (
            <Icon icon={Wallet} color="expenses" size={32} />
          )}
        </DonutChart>
        <Column gap={7} style={{ flexGrow: 1, flexBasis: isLargeText ? '100%' : 120 }}>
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
  share: { flexShrink: 0 },
  footer: { minHeight: TOUCH_TARGET },
  detailsButton: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 8 },
});
