export { DataBudgetScreen as default } from '../features/links/DataBudgetScreen';
