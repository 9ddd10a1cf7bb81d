// These bring large libraries. They share one file, since Expo loads at once whatever two deferred
// files have in common. The extensions get past the `.web` stand-ins.
export { SpendingChart } from '../banks/SpendingChart.tsx';
export { OpenSheet } from '../common/OpenSheet.tsx';
export { InlineVideo } from '../drive/InlineVideo.tsx';
export { QrCode } from '../settings/QrCode.tsx';
export { Swipe } from '../viewer/Swipe.tsx';
export { ZoomablePicture } from '../viewer/ZoomablePicture.tsx';
