import { standIn } from '~/components/deferred/standIn';

export const OpenSheet = standIn('OpenSheet');
