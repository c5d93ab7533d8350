export const DEMO_ACCOUNTS = [
  { email: 'shipper@fleetbook.example', description: 'Ewa Lis, admin of the shipper Mazovia Foods' },
  { email: 'carrier@fleetbook.example', description: 'Anna Nowak, admin of the carrier Nordtrans' },
  { email: 'driver@fleetbook.example', description: 'Marek Kowal, a Nordtrans driver with a job to start' },
  { email: 'owner@fleetbook.example', description: 'Jonas Richter, who owns Elbe Fracht and drives for it' },
];

/** The dev server drives these drivers' trips. */
export const SIMULATED_DRIVER_EMAILS = {
  olena: 'olena@nordtrans.example',
  kamil: 'kamil@nordtrans.example',
  adam: 'adam@vistula.example',
  iwona: 'iwona@vistula.example',
};
