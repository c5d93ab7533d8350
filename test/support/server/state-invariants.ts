const ON_THE_ROAD = `('atPickup', 'inTransit', 'atDropoff')`;

/** For each rule, a query for the ids of the rows that break it. */
const VIOLATION_QUERIES = {
  'a truck holds one booking at a time': `
    select a.id from bookings a join bookings b on a.truck_id = b.truck_id and a.id < b.id
    where a.state = 'accepted' and b.state = 'accepted' and not a.is_delivered and not b.is_delivered
      and a.hold_start < b.hold_end and b.hold_start < a.hold_end`,
  'a driver has one trip at a time': `
    select driver_id as id from deliveries where status in ${ON_THE_ROAD} group by driver_id having count(*) > 1`,
  "a delivery's status matches its booking": `
    select d.id from deliveries d left join bookings b on b.id = d.booking_id
    where (case d.status
      when 'draft' then b.id is null
      when 'requested' then b.state = 'pending' and b.driver_id is null
      when 'booked' then b.state = 'accepted' and b.driver_id is null
      when 'cancelled' then b.id is null or b.state = 'cancelled'
      else b.state = 'accepted' and b.driver_id is not null
    end and (d.status = 'delivered') = coalesce(b.is_delivered, false)
      and (d.carrier_id, d.driver_id) is not distinct from (b.carrier_id, b.driver_id)) is not true`,
  "an open booking is its delivery's current one": `
    select b.id from bookings b join deliveries d on d.id = b.delivery_id
    where b.state in ('pending', 'accepted') and d.booking_id is distinct from b.id`,
  'only a delivered delivery has a proof': `
    select id from deliveries where (status = 'delivered') <> (proof is not null)`,
  'an unfinished job has a fitting truck and a driver that are not archived': `
    select b.id from bookings b join deliveries d on d.id = b.delivery_id join trucks t on t.id = b.truck_id
      left join drivers on drivers.id = b.driver_id
    where b.state = 'accepted' and not b.is_delivered
      and (t.archived or drivers.archived or t.type <> d.truck_type or t.payload_kg < d.weight_kg)`,
  'an archived truck has no request and no published slot': `
    select id from trucks where archived and (
      id in (select truck_id from bookings where state = 'pending')
      or id in (select truck_id from slots where published))`,
  'a driver is linked only to an active member': `
    select drivers.id from drivers join members on members.id = drivers.member_id where not active`,
  'a company with members has an admin': `
    select company_id as id from members where active group by company_id having not bool_or(role = 'admin')`,
  'only a delivered booking has an invoice, and at most one that is not void': `
    select b.id from bookings b, lateral (
      select count(*) from invoices where booking_id = b.id and state <> 'void'
    ) invoiced
    where invoiced.count <> has_invoice::int or (has_invoice and not is_delivered)`,
  "a carrier's record counts each delivered job once": `
    select id from companies left join carrier_records on carrier_id = id
    where coalesce(delivered_count, 0) <> (
      select count(*) from bookings where bookings.carrier_id = companies.id and is_delivered)`,
  'invoice numbers are consecutive': `
    select carrier_id as id from invoices where number is not null
    group by carrier_id, split_part(number, '-', 1) having max(split_part(number, '-', 2)::int) <> count(*)`,
  "an invoice's payments add up to its total if it is paid, and to zero if not": `
    select id from invoices where case when state = 'paid' then total else 0 end <> (
      select coalesce(sum(amount), 0) from payments where invoice_id = invoices.id and status = 'succeeded')`,
  'only an unpaid invoice has a pending payment': `
    select p.id from payments p join invoices i on i.id = p.invoice_id
    where p.status = 'pending' and i.state not in ('issued', 'overdue')`,
};

/** Returns the broken rules, each with the ids of its rows. */
export async function findInvariantViolations(pool) {
  const violations = {};
  for (const [rule, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await pool.query(query);
    if (rows.length > 0) violations[rule] = rows.map(({ id }) => id);
  }
  return violations;
}
