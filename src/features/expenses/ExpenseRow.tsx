import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseListRow } from '../../data/repositories/expenses';
import { ListRow } from '../../ui';
import { getRecordHref, useDeleteWithUndo } from '../common';
import { Amount } from './Amount';
import { CATEGORY_STYLES } from './categoryStyles';
import { SwipeToDelete } from './SwipeToDelete';

export function ExpenseRow({ expense }: { expense: ExpenseListRow }): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const { icon, tone } = CATEGORY_STYLES[expense.category];
  const categoryName = t(`expenses.categories.${expense.category}`);
  const note = expense.note?.replace(/\s+/g, ' ').trim();

  function deleteExpense(): Promise<boolean> {
    return deleteWithUndo('expenses', expense.id);
  }

  return (
    <SwipeToDelete key={expense.id} onDelete={deleteExpense}>
      {(isSwiped) => (
        <ListRow
          title={note || categoryName}
          subtitle={note ? categoryName : undefined}
          tile={{ icon, tone }}
          trailing={<Amount amountCents={expense.amountCents} />}
          onPress={() => {
            if (!isSwiped()) router.push(getRecordHref('expenses', expense.id));
          }}
          accessibilityActions={[{ name: 'delete', label: t('expenses.deleteAction') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') void deleteExpense();
          }}
        />
      )}
    </SwipeToDelete>
  );
}
