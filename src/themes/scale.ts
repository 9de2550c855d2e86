import {
  heightPercentageToDP,
  widthPercentageToDP,
} from 'react-native-responsive-screen';
import { clampNumber } from '../utils/clamp';

const DESIGN_WIDTH = 390;
const MIN_FACTOR = 0.88;
const MAX_FACTOR = 1.15;

const shortSide = Math.min(widthPercentageToDP(100), heightPercentageToDP(100));
const factor = clampNumber(shortSide / DESIGN_WIDTH, MIN_FACTOR, MAX_FACTOR);

/** Converts a size designed for a 390 dp wide phone to this device. */
export function scaleSize(designSize: number): number {
  return Math.round(designSize * factor);
}
