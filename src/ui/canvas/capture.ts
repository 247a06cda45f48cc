import type Svg from 'react-native-svg';

/** A drawing as a PNG address. Phones capture it as it is laid out, at their own pixel density. */
export function capture(svg: Svg, _size: { width: number; height: number }): Promise<string> {
  return new Promise((resolve) =>
    svg.toDataURL((png) => resolve(`data:image/png;base64,${png.replace(/\s/g, '')}`)),
  );
}
