export { NewDeliveryScreen as default } from '../../../../features/deliveries/form/new-delivery-screen';
