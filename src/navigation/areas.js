import account from '../screens/account';
import alerts from '../screens/alerts';
import care from '../screens/care';
import consult from '../screens/consult';
import family from '../screens/family';
import home from '../screens/home';
import medications from '../screens/medications';
import pharmacy from '../screens/pharmacy';
import ring from '../screens/ring';
import vitals from '../screens/vitals';

/** @import {ComponentType} from 'react' */

/**
 * What `screens/<area>/index.js` contributes to the signed-in app.
 * @typedef {object} Area
 * @property {ComponentType} [tab] The screen of the area's tab.
 * @property {() => number} [useTabBadge] A hook that returns the count on that tab.
 * @property {Record<string, ComponentType>} [screens] Stack screens, by route name.
 * @property {Record<string, (data: object) => {name: string, params?: object}>} [notificationTargets] The route that a tap opens, by notification kind.
 * @property {ComponentType} [Effects] Stays mounted while signed in.
 */

/** @type {Record<string, Area>} */
export const areas = {
  account,
  alerts,
  care,
  consult,
  family,
  home,
  medications,
  pharmacy,
  ring,
  vitals,
};

const mergeAreas = key =>
  Object.assign({}, ...Object.values(areas).map(area => area[key]));

export const stackScreens = mergeAreas('screens');
export const notificationTargets = mergeAreas('notificationTargets');

export const tabs = [
  { name: 'Home', icon: 'home-variant-outline', area: home },
  { name: 'Vitals', icon: 'heart-pulse', area: vitals },
  { name: 'Care', icon: 'hand-heart', area: care },
  { name: 'Consult', icon: 'stethoscope', area: consult },
  { name: 'Pharmacy', icon: 'pill', area: pharmacy },
];
