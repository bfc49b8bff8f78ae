export { CATEGORY_STYLES } from './categoryStyles';
export { ExpenseEditScreen } from './ExpenseEditScreen';
export { ExpensesScreen } from './ExpensesScreen';
export { MonthSpendCard } from './MonthSpendCard';
export { ExpenseMonthProvider } from './selectedMonth';
