export { SignedInNavigator as default } from '../../src/shell/navigation/signed-in-navigator';

/** A screen that a link opens has the tabs below it. */
export const unstable_settings = { anchor: '(tabs)' };
