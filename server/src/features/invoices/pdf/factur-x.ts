import type { Invoice as UblDocument } from '@e-invoice-eu/core';
import { calculateLineAmount, convertToPercent } from '@fleetbook/domain/invoices/invoice-totals';
import type { Invoice, InvoiceLine, InvoiceParty } from '@fleetbook/domain/invoices/invoices.schemas';
import Big from 'big.js';

import { normalizeText } from '../../../pdf/normalize-text';
import { findVatId } from '../../../pdf/vat-id';

type UblInvoice = UblDocument['ubl:Invoice'];
type UblParty = UblInvoice['cac:AccountingSupplierParty']['cac:Party'];
type UblLine = UblInvoice['cac:InvoiceLine'][number];
type TaxCategory = UblLine['cac:Item']['cac:ClassifiedTaxCategory'];

const VAT_SCHEME = { 'cac:TaxScheme': { 'cbc:ID': 'VAT' } };
const UNIT_CODES = { hour: 'HUR', km: 'KMT', count: 'C62' } as const;

/**
 * Escapes an ampersand twice: the XML builder decodes entities once, and then writes
 * anything that resembles one unescaped, so "R&D;" would make the document malformed.
 */
function formatXmlText(text: string): string {
  return normalizeText(text).replaceAll('&', '&amp;amp;');
}

function buildParty({
  name,
  address,
}: InvoiceParty): Pick<UblParty, 'cac:PostalAddress' | 'cac:PartyLegalEntity'> {
  // The party has a valid VAT ID of this country, so the code is a real one.
  const country = {
    'cbc:IdentificationCode': address.country,
  } as UblParty['cac:PostalAddress']['cac:Country'];
  return {
    'cac:PostalAddress': {
      'cbc:StreetName': formatXmlText(address.street),
      'cbc:CityName': formatXmlText(address.city),
      'cbc:PostalZone': formatXmlText(address.postalCode),
      'cac:Country': country,
    },
    'cac:PartyLegalEntity': { 'cbc:RegistrationName': formatXmlText(name) },
  };
}

/** S is standard-rated, AE reverse charge, E exempt on the ground that the note gives, and Z zero-rated. */
function getTaxCategoryCode({ taxRate, isReverseCharge, taxNote }: Invoice): 'S' | 'AE' | 'E' | 'Z' {
  if (new Big(taxRate).gt(0)) return 'S';
  if (isReverseCharge) return 'AE';
  return taxNote === null ? 'Z' : 'E';
}

function buildTaxCategory(invoice: Invoice): TaxCategory {
  return {
    'cbc:ID': getTaxCategoryCode(invoice),
    'cbc:Percent': convertToPercent(invoice.taxRate),
    ...VAT_SCHEME,
  };
}

function buildTaxTotal(invoice: Invoice): UblInvoice['cac:TaxTotal'][0] {
  const { subtotal, tax, currency, taxNote } = invoice;
  const code = getTaxCategoryCode(invoice);
  const taxAmount = { 'cbc:TaxAmount': tax, 'cbc:TaxAmount@currencyID': currency };
  return {
    ...taxAmount,
    'cac:TaxSubtotal': [
      {
        'cbc:TaxableAmount': subtotal,
        'cbc:TaxableAmount@currencyID': currency,
        ...taxAmount,
        'cac:TaxCategory': {
          ...buildTaxCategory(invoice),
          ...(code === 'AE' && {
            'cbc:TaxExemptionReasonCode': 'VATEX-EU-AE',
            'cbc:TaxExemptionReason': 'Reverse charge',
          }),
          ...(code === 'E' && taxNote !== null && { 'cbc:TaxExemptionReason': formatXmlText(taxNote) }),
        },
      },
    ],
  };
}

function buildLine(invoice: Invoice, line: InvoiceLine, index: number): UblLine {
  const { currency } = invoice;
  return {
    'cbc:ID': String(index + 1),
    'cbc:InvoicedQuantity': String(line.qty),
    'cbc:InvoicedQuantity@unitCode': UNIT_CODES[line.unit ?? 'count'],
    'cbc:LineExtensionAmount': calculateLineAmount(line, currency),
    'cbc:LineExtensionAmount@currencyID': currency,
    'cac:Item': {
      'cbc:Name': formatXmlText(line.label),
      'cac:ClassifiedTaxCategory': buildTaxCategory(invoice),
    },
    'cac:Price': {
      'cbc:PriceAmount': new Big(line.unitPrice).toFixed(2),
      'cbc:PriceAmount@currencyID': currency,
    },
  };
}

/**
 * Returns the EN 16931 data of the invoice as issued. Returns undefined when a party has no valid VAT ID,
 * and for a draft or void invoice, which accounting software must not import.
 */
export function buildElectronicInvoice(invoice: Invoice): UblDocument | undefined {
  const { number, issueDate, carrier, shipper, delivery, subtotal, total, currency, taxNote } = invoice;
  const carrierVatId = findVatId(carrier);
  const shipperVatId = findVatId(shipper);
  const [firstLine, ...otherLines] = invoice.lines.map((line, index) => buildLine(invoice, line, index));
  if (!number || !issueDate || invoice.state === 'void' || !carrierVatId || !shipperVatId || !firstLine) {
    return undefined;
  }

  return {
    'ubl:Invoice': {
      'cbc:ID': number,
      'cbc:IssueDate': issueDate,
      'cbc:DueDate': invoice.dueDate,
      'cbc:InvoiceTypeCode': '380',
      ...(taxNote !== null && { 'cbc:Note': [formatXmlText(taxNote)] }),
      'cbc:DocumentCurrencyCode': currency,
      'cbc:BuyerReference': delivery.reference,
      ...(delivery.orderNumber && {
        'cac:OrderReference': { 'cbc:ID': formatXmlText(delivery.orderNumber) },
      }),
      'cac:AccountingSupplierParty': {
        'cac:Party': {
          ...buildParty(carrier),
          'cac:PartyTaxScheme': [{ 'cbc:CompanyID': carrierVatId, ...VAT_SCHEME }],
        },
      },
      'cac:AccountingCustomerParty': {
        'cac:Party': {
          ...buildParty(shipper),
          'cac:PartyTaxScheme': { 'cbc:CompanyID': shipperVatId, ...VAT_SCHEME },
        },
      },
      'cac:Delivery': { 'cbc:ActualDeliveryDate': invoice.supplyDate },
      ...(carrier.iban !== null && {
        'cac:PaymentMeans': [
          {
            // 58 is a SEPA credit transfer, and 30 any other.
            'cbc:PaymentMeansCode': currency === 'EUR' ? '58' : '30',
            'cbc:PaymentID': number,
            'cac:PayeeFinancialAccount': { 'cbc:ID': carrier.iban },
          },
        ],
      }),
      'cac:TaxTotal': [buildTaxTotal(invoice)],
      'cac:LegalMonetaryTotal': {
        'cbc:LineExtensionAmount': subtotal,
        'cbc:LineExtensionAmount@currencyID': currency,
        'cbc:TaxExclusiveAmount': subtotal,
        'cbc:TaxExclusiveAmount@currencyID': currency,
        'cbc:TaxInclusiveAmount': total,
        'cbc:TaxInclusiveAmount@currencyID': currency,
        'cbc:PayableAmount': total,
        'cbc:PayableAmount@currencyID': currency,
      },
      'cac:InvoiceLine': [firstLine, ...otherLines],
    },
  };
}
