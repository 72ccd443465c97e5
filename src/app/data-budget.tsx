export { DataBudgetScreen as default } from '../data-budget/DataBudgetScreen';
