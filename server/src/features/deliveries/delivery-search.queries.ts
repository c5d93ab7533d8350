import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';

/** Each word of `searchText` must occur in the delivery's text or in the other company's name. */
export async function buildSearchCondition(
  database: Database,
  member: Member,
  searchText = '',
): Promise<Expression<SqlBool>> {
  const words = searchText.match(/\S+/g);
  if (words === null) return sql`true`;

  // Read first, because the planner can choose between the text index and an ordered scan only for known ids.
  const companyIdsByWord = await readMatchingCompanyIds(database, member, words);
  const otherCompanyId = sql.ref(member.companyType === 'shipper' ? 'carrierId' : 'shipperId');
  const conditions = words.map((word, index) => {
    const matchesText = containsWord(sql`search_text`, word);
    const companyIds = companyIdsByWord[index] ?? [];
    return companyIds.length === 0
      ? matchesText
      : sql`(${matchesText} or ${otherCompanyId} = any(${companyIds}))`;
  });
  return sql`${sql.join(conditions, sql` and `)}`;
}

async function readMatchingCompanyIds(
  database: Database,
  member: Member,
  words: string[],
): Promise<string[][]> {
  const idLists = words.map(
    (word) =>
      sql`to_json(array(select id from companies where type <> ${member.companyType} and ${containsWord(sql`normalize_text(name)`, word)}))`,
  );
  const { companyIdsByWord } = await database
    .selectNoFrom(sql<string[][]>`array[${sql.join(idLists)}]`.as('companyIdsByWord'))
    .executeTakeFirstOrThrow();
  return companyIdsByWord;
}

function containsWord(text: Expression<unknown>, word: string): Expression<SqlBool> {
  // Escaped after normalization, which can turn a full-width character into a wildcard.
  const escapedWord = sql`regexp_replace(normalize_text(${word}), '([\\\\%_])', '\\\\\\1', 'g')`;
  // Two characters form a trigram only beside a word boundary. Without one, no index can serve the pattern.
  const affixes =
    word.length === 2
      ? [
          ['', '%'],
          ['% ', '%'],
          ['%', ' %'],
        ]
      : [['%', '%']];
  const conditions = affixes.map(
    ([prefix, suffix]) => sql`${text} like ${prefix} || ${escapedWord} || ${suffix}`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}
