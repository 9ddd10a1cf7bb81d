import { standIn } from '~/components/deferred/standIn';

export const StrengthMeter = standIn('StrengthMeter');
