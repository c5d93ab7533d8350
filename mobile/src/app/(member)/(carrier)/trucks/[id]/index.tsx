export { TruckScreen as default } from '../../../../../features/fleet/trucks/truck-screen';
