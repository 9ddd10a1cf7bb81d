import { standIn } from '~/components/deferred/standIn';

export const ZoomablePicture = standIn('ZoomablePicture');
