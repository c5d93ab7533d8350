export { ChooseFileScreen as default } from '../../../../features/imports/choose-file-screen';
