export { NewTruckScreen as default } from '../../../../features/fleet/trucks/truck-form-screens';
