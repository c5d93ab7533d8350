export { DrivingScreen as default } from '../../../../features/companies/account/driving-screen';
