export { DeliveryDetailScreen as default } from '../../../../../features/deliveries/detail/delivery-detail-screen';
