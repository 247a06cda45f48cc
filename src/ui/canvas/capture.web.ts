import type Svg from 'react-native-svg';

// The library's own capture measures the drawing on screen, and so would crop one that is zoomed.
export async function capture(svg: Svg, size: { width: number; height: number }): Promise<string> {
  const { current } = (svg as unknown as { elementRef: { current: SVGElement } }).elementRef;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(current))}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL();
}
