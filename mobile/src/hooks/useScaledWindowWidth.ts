import { useWindowDimensions } from 'react-native';

/** The window's width divided by the text scale: 390 points at 200 % text hold as much text as 195 at 100 %. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
