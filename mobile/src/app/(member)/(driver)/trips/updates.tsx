export { UnsentUpdatesScreen as default } from '../../../../features/trips/unsent-updates-screen';
