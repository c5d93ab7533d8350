import type { Transaction } from '../../database/database';
import { publishAccessChange, publishChange } from '../events/publish';
import type { MemberRow } from './members.queries';

/** Makes the member's sockets authenticate again, and the office refetch its members. */
export async function publishMemberChange(transaction: Transaction, member: MemberRow): Promise<void> {
  await publishAccessChange(transaction, member.userId);
  await publishChange(transaction, 'members', member.uid, { companyIds: [member.companyId] });
}
