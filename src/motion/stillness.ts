import { AccessibilityInfo } from 'react-native';

let still = false;
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (still = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (still = enabled));

/** The system's reduced-motion setting. */
export const prefersStillness = (): boolean => still;
