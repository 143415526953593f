import defending from '../../assets/pictures/defending.jpg';
import dribbling from '../../assets/pictures/dribbling.jpg';
import finishing from '../../assets/pictures/finishing.jpg';
import floodlights from '../../assets/pictures/floodlights.jpg';
import keeper from '../../assets/pictures/keeper.jpg';
import passing from '../../assets/pictures/passing.jpg';
import welcome from '../../assets/pictures/welcome.jpg';
import { AGE_GROUPS, type AgeGroup } from '@/types/ageGroup';
import type { Session } from '@/types/records';

export const pictures = { floodlights, keeper, welcome };

const BY_THEME: Record<string, number> = {
  'Ball mastery': welcome,
  Dribbling: dribbling,
  'One against one': dribbling,
  'Passing and receiving': passing,
  'Playing together': passing,
  'Building up': welcome,
  'Creating chances': finishing,
  Finishing: finishing,
  Defending: defending,
  Transition: floodlights,
};
const BY_AGE = [dribbling, welcome, passing, defending, finishing];

export const themePicture = (theme: string): number =>
  (Object.hasOwn(BY_THEME, theme) && BY_THEME[theme]) || welcome;

export const sessionPicture = ({ kind, theme }: Pick<Session, 'kind' | 'theme'>): number =>
  kind === 'KEEPER' ? keeper : themePicture(theme);

/** Neighbouring age groups get different pictures, which tells a club's teams apart. */
export const teamPicture = (ageGroup: AgeGroup): number =>
  BY_AGE[AGE_GROUPS.indexOf(ageGroup) % BY_AGE.length] ?? welcome;
