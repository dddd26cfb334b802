import auth from './auth.json';
import common from './common.json';
import components from './components.json';
import profile from './profile.json';

/** One file per feature. The property name is the first segment of each of its keys. */
export const en = {
  auth,
  common,
  components,
  profile,
};
