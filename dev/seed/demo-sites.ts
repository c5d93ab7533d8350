import { randomInt } from 'node:crypto';

import type { StopInput } from '@fleetbook/domain/deliveries/stops.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';

import { PLACES } from '../fakes/server/fixed-places';

export type Site = Omit<StopInput, 'windowStart' | 'windowEnd'>;

const CALLING_CODES: Record<string, string> = { AT: '+43', CZ: '+420', DE: '+49', PL: '+48' };

function createSite(
  { name, country, lat, lng }: Place,
  address: string,
  contactName: string,
  notes?: string,
): Site {
  const contactPhone = `${CALLING_CODES[country]} 555 010 ${randomInt(100, 999)}`;
  return { address, city: name, country, lat, lng, contactName, contactPhone, notes };
}

export const SITES = {
  warsaw: createSite(PLACES.warsaw, 'Annopol 17', 'Darek Mróz', 'Ramp 2. Report at the gatehouse.'),
  lodz: createSite(PLACES.lodz, 'Jędrzejowska 45', 'Kinga Olek'),
  plock: createSite(PLACES.plock, 'Przemysłowa 20', 'Wojtek Czarny'),
  poznan: createSite(PLACES.poznan, 'Bałtycka 43', 'Marta Kubiak'),
  gdansk: createSite(PLACES.gdansk, 'Kontenerowa 7', 'Łukasz Wójcik', 'Bring the release number.'),
  krakow: createSite(PLACES.krakow, 'Nad Drwiną 10', 'Zofia Bąk'),
  wroclaw: createSite(PLACES.wroclaw, 'Krakowska 141', 'Igor Malec'),
  berlin: createSite(
    PLACES.berlin,
    'Westhafenstraße 1',
    'Jana Weber',
    'Gate 4. Ask for the goods-in office.',
  ),
  dresden: createSite(PLACES.dresden, 'Magdeburger Straße 58', 'Uwe Lehmann'),
  munich: createSite(PLACES.munich, 'Schäftlarnstraße 10', 'Lena Huber'),
  prague: createSite(PLACES.prague, 'U Tabulky 9', 'Petr Dvořák'),
  brno: createSite(PLACES.brno, 'Tuřanka 115', 'Hana Veselá'),
  vienna: createSite(PLACES.vienna, 'Freudenauer Hafenstraße 20', 'Felix Gruber'),
};
