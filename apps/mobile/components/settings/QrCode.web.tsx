import { standIn } from '~/components/deferred/standIn';

export const QrCode = standIn('QrCode');
