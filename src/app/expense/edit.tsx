export { ExpenseEditScreen as default } from '../../features/expenses';
