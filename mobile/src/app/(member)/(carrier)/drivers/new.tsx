export { NewDriverScreen as default } from '../../../../features/fleet/drivers/driver-form-screens';
