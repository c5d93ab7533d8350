export { MemberLayout as default } from '../../features/navigation/member-layout';

// Puts the tabs under a screen that a link opens, so that it has a way back.
export const unstable_settings = { anchor: '(tabs)' };
