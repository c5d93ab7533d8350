import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type { NotificationCategory } from '@fleetbook/domain/notifications/notifications.schemas';

interface CategoryLabel {
  id: NotificationCategory;
  name: string;
  description: string;
}

const OFFICE_CATEGORIES: CategoryLabel[] = [
  {
    id: 'bookings',
    name: 'Bookings',
    description: 'Requests, replies, cancellations, and changes of driver or truck.',
  },
  { id: 'trips', name: 'Trips', description: 'Each step from pickup to delivery, delays and problems.' },
  { id: 'invoices', name: 'Invoices', description: 'Invoices that are sent, paid, overdue or voided.' },
];

const DRIVER_CATEGORIES: CategoryLabel[] = [
  { id: 'bookings', name: 'Jobs', description: 'New, changed and cancelled jobs.' },
  { id: 'trips', name: 'Trips', description: 'Steps that your office records or undoes for you.' },
];

export function listCategories(role: Member['role']): CategoryLabel[] {
  return role === 'driver' ? DRIVER_CATEGORIES : OFFICE_CATEGORIES;
}
