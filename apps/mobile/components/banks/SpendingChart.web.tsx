import { standIn } from '~/components/deferred/standIn';

export const SpendingChart = standIn('SpendingChart');
