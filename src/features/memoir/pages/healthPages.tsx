import type { TFunction } from 'i18next';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toWeightPoints } from '../../../domain/weightUnits';
import { useFormatter } from '../../../i18n/FormatterContext';
import { LineChart, SceneIllustration } from '../../../ui';
import { ArtFigures, ArtText, joinDetails, useArtScale } from '../../common';
import type { MemoirContent } from '../memoirContent';
import { CONTENT_WIDTH, IllustratedNote, PageFrame, type PageProps, Panel } from './PageFrame';
import { measureTagsHeight, paginateTags, type Tag, TagList, TagPageFiller } from './tags';

const FIRST_PAGE_TAG_HEIGHT = 111;
/** The curve's height when the tags take all of theirs. */
const MIN_CURVE_HEIGHT = 114;
const CURVE_PADDING = 14;
/** The size of the curve's labels and strokes, relative to the chart on the Weight tab. */
const CURVE_SCALE = 0.75;

function WeightSummary({
  content: { pet, weights },
  curveHeight,
}: PageProps & { curveHeight: number }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const artScale = useArtScale();
  const [firstWeight] = weights;
  if (firstWeight === undefined || weights.length === 1) {
    const message = firstWeight
      ? t('memoir.health.singleWeight', {
          weight: formatter.formatWeight(firstWeight.kg),
          date: formatter.formatDate(firstWeight.date, 'longWithoutYear'),
        })
      : t('memoir.health.noWeight');
    return (
      <IllustratedNote
        illustration={<SceneIllustration scene="park" species={pet.species} />}
        message={message}
      />
    );
  }
  const kilograms = weights.map((weight) => weight.kg);
  const [lowest, highest] = [
    formatter.formatWeight(Math.min(...kilograms)),
    formatter.formatWeight(Math.max(...kilograms)),
  ];
  const summary =
    lowest === highest
      ? t('memoir.health.steadyWeight', { weight: lowest })
      : t('memoir.health.weightRange', { lowest, highest });
  const points = toWeightPoints(weights, formatter.options.weightUnit);
  return (
    <Panel fill padding={CURVE_PADDING}>
      <ArtText font="display" size={17} color="health">
        {summary}
      </ArtText>
      <LineChart
        points={points}
        label={summary}
        width={(CONTENT_WIDTH - 2 * CURVE_PADDING) * artScale}
        height={curveHeight * artScale}
        scale={CURVE_SCALE * artScale}
      />
    </Panel>
  );
}

function HealthSummary({ content, tags }: PageProps & { tags: Tag[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const counts = {
    doses: content.vaccines.reduce((total, vaccine) => total + vaccine.doseCount, 0),
    cases: content.cases.length,
    weights: content.weights.length,
  };
  const figures = (['doses', 'cases', 'weights'] as const).map((name) => ({
    value: formatter.formatNumber(counts[name]),
    label: t(`memoir.health.${name}`, { count: counts[name] }),
  }));
  return (
    <>
      <Panel padding={10}>
        <ArtFigures figures={figures} color="health" />
      </Panel>
      <WeightSummary
        content={content}
        curveHeight={MIN_CURVE_HEIGHT + FIRST_PAGE_TAG_HEIGHT - measureTagsHeight(tags)}
      />
    </>
  );
}

export function createHealthPages(content: MemoirContent, t: TFunction): ReactElement[] {
  const vaccineTags = content.vaccines.map(({ presetKey, customName, doseCount }): Tag => {
    const name = presetKey ? t(`vaccines.presets.${presetKey}`) : String(customName);
    return { label: doseCount > 1 ? `${name} × ${doseCount}` : name, icon: ShieldCheck, tone: 'health' };
  });
  const caseTags = content.cases.map(({ title, status }): Tag => ({
    label: joinDetails(title, t(`illness.statuses.${status}`)),
    icon: Stethoscope,
    tone: 'diary',
  }));
  return paginateTags([...vaccineTags, ...caseTags], FIRST_PAGE_TAG_HEIGHT).map((tags, index) => (
    <PageFrame
      key={index}
      content={content}
      title={t('memoir.sections.health')}
      background="healthTint"
      accent="health"
    >
      {index === 0 && <HealthSummary content={content} tags={tags} />}
      <TagList tags={tags} />
      {index > 0 && <TagPageFiller tags={tags} illustration={<SceneIllustration scene="park" />} />}
    </PageFrame>
  ));
}
