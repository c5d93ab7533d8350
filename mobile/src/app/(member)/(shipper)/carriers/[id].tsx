export { CarrierScreen as default } from '../../../../features/carriers/carrier-screen';
