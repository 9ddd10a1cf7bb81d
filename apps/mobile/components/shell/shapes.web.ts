// A browser draws these itself.
export const [Path, Rect, Svg] = ['path', 'rect', 'svg'];
