export { EditDeliveryScreen as default } from '../../../../../features/deliveries/form/edit-delivery-screen';
