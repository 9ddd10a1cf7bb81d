import { standIn } from '~/components/deferred/standIn';

export const Swipe = standIn('Swipe');
