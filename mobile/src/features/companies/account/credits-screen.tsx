import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { Section } from '../../../ui/section';

const CREDIT_SECTIONS = [
  {
    title: 'Places',
    credits: [
      {
        name: 'GeoNames',
        terms: 'Towns, regions and time zones. CC BY 4.0',
        url: 'https://www.geonames.org/about.html',
      },
      {
        name: '© OpenStreetMap contributors',
        terms: 'Street search and time zone borders. Open Database License',
        url: 'https://www.openstreetmap.org/copyright',
      },
    ],
  },
  {
    title: 'Fonts and icons',
    credits: [
      {
        name: 'Inter',
        terms: 'By Rasmus Andersson. SIL Open Font License 1.1',
        url: 'https://rsms.me/inter/',
      },
      {
        name: 'DejaVu',
        terms: 'In invoices. Bitstream Vera licence',
        url: 'https://dejavu-fonts.github.io/License.html',
      },
      { name: 'Lucide', terms: 'Icons. ISC licence', url: 'https://lucide.dev/license' },
    ],
  },
];

export function CreditsScreen(): ReactNode {
  const { links } = useDependencies();

  return (
    <StackScreen title="Data credits">
      <ScrollContent>
        {CREDIT_SECTIONS.map(({ title, credits }) => (
          <Section key={title} title={title}>
            {credits.map(({ name, terms, url }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={terms}
                trailing={<Icon icon={ExternalLink} size={18} tone="secondary" />}
                onPress={() => void links.openUrl(url)}
              />
            ))}
          </Section>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
