import { linkDriver } from '@fleetbook/mobile/src/features/companies/account.api';
import type { ApiClient } from '@fleetbook/mobile/src/sync/api-client';

import { PLACES } from '../fakes/server/fixed-places';
import type { ServerAddress } from '../sign-in';
import { SIMULATED_DRIVER_EMAILS } from './demo-accounts';
import {
  type DemoDriver,
  type DemoTruck,
  seedCompany,
  seedDriver,
  seedDriverRecord,
  seedMember,
  seedTruck,
} from './seed-companies';

export interface DemoCompanies {
  mazovia: ApiClient;
  odra: ApiClient;
  nordtrans: ApiClient;
  drivers: Record<'marek' | 'olena' | 'kamil' | 'piotr' | 'leszek' | 'adam' | 'iwona' | 'jonas', DemoDriver>;
  trucks: Record<
    | 'warsawRigid'
    | 'warsawReefer'
    | 'warsawTractor'
    | 'warsawSpareRigid'
    | 'gdanskTractor'
    | 'lodzVan'
    | 'lodzTractor'
    | 'wroclawFlatbed'
    | 'dresdenTractor',
    DemoTruck
  >;
}

export async function seedDemoCompanies(server: ServerAddress): Promise<DemoCompanies> {
  const polishDefaults = { currency: 'EUR', timeZone: 'Europe/Warsaw' } as const;
  const mazovia = await seedCompany(server, 'shipper@fleetbook.example', {
    ...polishDefaults,
    name: 'Mazovia Foods',
    type: 'shipper',
    taxId: 'PL5240000013',
    address: { street: 'Annopol 17', postalCode: '03-236', city: 'Warsaw', country: 'PL' },
    displayName: 'Ewa Lis',
  });
  const odra = await seedCompany(server, 'office@odra.example', {
    ...polishDefaults,
    name: 'Odra Paper',
    type: 'shipper',
    taxId: 'PL8940000019',
    address: { street: 'Krakowska 141', postalCode: '50-428', city: 'Wrocław', country: 'PL' },
    displayName: 'Paweł Sikora',
  });
  const nordtrans = await seedCompany(server, 'carrier@fleetbook.example', {
    ...polishDefaults,
    name: 'Nordtrans',
    type: 'carrier',
    taxId: 'PL9510000012',
    address: { street: 'Poleczki 23', postalCode: '02-822', city: 'Warsaw', country: 'PL' },
    iban: 'PL61109010140000071219812874',
    displayName: 'Anna Nowak',
  });
  const vistula = await seedCompany(server, 'office@vistula.example', {
    ...polishDefaults,
    name: 'Vistula Cargo',
    type: 'carrier',
    taxId: 'PL7250000011',
    address: { street: 'Rokicińska 168', postalCode: '92-412', city: 'Łódź', country: 'PL' },
    iban: 'PL27114020040000300201355387',
    displayName: 'Robert Wrona',
  });
  const elbe = await seedCompany(server, 'owner@fleetbook.example', {
    name: 'Elbe Fracht',
    type: 'carrier',
    taxId: 'DE136695976',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    address: { street: 'Hamburger Straße 39', postalCode: '01067', city: 'Dresden', country: 'DE' },
    iban: 'DE89370400440532013000',
    displayName: 'Jonas Richter',
  });

  await seedMember(mazovia, 'tomasz@mazovia.example', 'Tomasz Baran', { role: 'dispatcher' });
  await seedMember(nordtrans, 'beata@nordtrans.example', 'Beata Kruk', { role: 'carrierManager' });
  await seedDriverRecord(nordtrans, 'Stefan Wilk');
  const jonasId = await seedDriverRecord(elbe, 'Jonas Richter');
  await linkDriver(elbe, { driverId: jonasId });

  // The pair for acceptance check 2: no other rigid truck is within 150 km of Poznań.
  await seedTruck(vistula, ['PO 5102C', 'rigid', 5000], [PLACES.poznan, '1.10', '180.00']);
  await seedTruck(nordtrans, ['PO 7730N', 'rigid', 12_000], [PLACES.poznan, '1.38', '220.00']);
  await seedTruck(vistula, ['EL 6208H', 'rigid', 9500], [PLACES.plock, '1.42', '240.00']);
  await seedTruck(vistula, ['KR 3391F', 'reefer', 21_000], [PLACES.krakow, '1.72', '320.00']);
  await seedTruck(elbe, ['DD EF 220', 'rigid', 11_000], [PLACES.prague, '1.48', '260.00']);

  return {
    mazovia,
    odra,
    nordtrans,
    drivers: {
      marek: await seedDriver(nordtrans, 'Marek Kowal', 'driver@fleetbook.example'),
      olena: await seedDriver(nordtrans, 'Olena Shevchuk', SIMULATED_DRIVER_EMAILS.olena),
      kamil: await seedDriver(nordtrans, 'Kamil Dudek', SIMULATED_DRIVER_EMAILS.kamil),
      leszek: await seedDriver(nordtrans, 'Leszek Górski', 'leszek@nordtrans.example'),
      piotr: await seedDriver(vistula, 'Piotr Zając', 'piotr@vistula.example'),
      adam: await seedDriver(vistula, 'Adam Sowa', SIMULATED_DRIVER_EMAILS.adam),
      iwona: await seedDriver(vistula, 'Iwona Pawlak', SIMULATED_DRIVER_EMAILS.iwona),
      jonas: { id: jonasId, client: elbe },
    },
    trucks: {
      warsawRigid: await seedTruck(
        nordtrans,
        ['WX 4821K', 'rigid', 12_000],
        [PLACES.warsaw, '1.35', '200.00'],
      ),
      warsawSpareRigid: await seedTruck(
        nordtrans,
        ['WX 5530M', 'rigid', 14_000],
        [PLACES.warsaw, '1.50', '220.00'],
      ),
      warsawReefer: await seedTruck(
        nordtrans,
        ['WX 9046R', 'reefer', 20_000],
        [PLACES.warsaw, '1.68', '300.00'],
      ),
      warsawTractor: await seedTruck(
        nordtrans,
        ['WX 2217T', 'tractor', 24_000],
        [PLACES.warsaw, '1.55', '280.00'],
      ),
      lodzVan: await seedTruck(nordtrans, ['WX 1177C', 'van', 1200], [PLACES.lodz, '1.50', '200.00']),
      gdanskTractor: await seedTruck(
        vistula,
        ['GD 8814A', 'tractor', 24_000],
        [PLACES.gdansk, '1.46', '280.00'],
      ),
      lodzTractor: await seedTruck(vistula, ['EL 4472P', 'tractor', 24_000], [PLACES.lodz, '1.49', '280.00']),
      wroclawFlatbed: await seedTruck(
        vistula,
        ['DW 3058L', 'flatbed', 22_000],
        [PLACES.wroclaw, '1.60', '300.00'],
      ),
      dresdenTractor: await seedTruck(
        elbe,
        ['DD EF 104', 'tractor', 24_000],
        [PLACES.dresden, '1.58', '310.00'],
      ),
    },
  };
}
