import { type ReactElement, useMemo } from 'react';

import { getMonth } from '../../domain/dates';
import { LIFE_EVENT_KEYS, type TimelineRow } from '../../domain/timeline';
import { Hint, List, RowGroupItem } from '../../ui';
import type { Labels } from './labels';
import { LifeEventRow, MonthHeading } from './markers';
import { RecordRow } from './RecordRow';

interface TimelineItem {
  row: TimelineRow;
  startsMonth: boolean;
  endsMonth: boolean;
}

function listItems(rows: TimelineRow[]): TimelineItem[] {
  const months = rows.map((row) => getMonth(row.date));
  return rows.map((row, index) => ({
    row,
    startsMonth: months[index] !== months[index - 1],
    endsMonth: months[index] !== months[index + 1],
  }));
}

interface TimelineListProps {
  rows: TimelineRow[];
  labels: Labels;
  /** The folded search words to highlight. */
  words: string[];
  /** Shown below the last row. */
  hint?: string;
  onEndReached(): void;
}

/** One card of rows for each month. */
export function TimelineList({ rows, labels, words, hint, onEndReached }: TimelineListProps): ReactElement {
  const items = useMemo(() => listItems(rows), [rows]);

  function renderItem({ item: { row, startsMonth, endsMonth } }: { item: TimelineItem }): ReactElement {
    const eventKey = LIFE_EVENT_KEYS.find((key) => key === row.labelKey);
    return (
      <>
        {startsMonth && <MonthHeading date={row.date} />}
        <RowGroupItem isFirst={startsMonth} isLast={endsMonth}>
          {eventKey ? (
            <LifeEventRow row={row} eventKey={eventKey} />
          ) : (
            <RecordRow row={row} labels={labels} words={words} />
          )}
        </RowGroupItem>
      </>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={({ row }) => row.sortKey}
      getItemType={({ row }) => row.kind}
      renderItem={renderItem}
      ListFooterComponent={hint === undefined ? undefined : <Hint>{hint}</Hint>}
      ListFooterComponentStyle={{ paddingTop: 12 }}
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
    />
  );
}
