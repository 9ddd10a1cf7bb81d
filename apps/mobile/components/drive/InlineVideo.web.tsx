import { standIn } from '~/components/deferred/standIn';

export const InlineVideo = standIn('InlineVideo');
