export { CapacityScreen as default } from '../../../../../features/capacity/capacity-screen';
