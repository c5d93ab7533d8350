import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { getTimeAfter } from '../support/server/factories';
import { createJobLoadedAgo, postPings } from '../support/server/tracking-factories';

test('after 6 minutes without a ping, the marker is grey and shows its age', async () => {
  const job = await createJobLoadedAgo(server, 1);
  await postPings(job, [{ at: getTimeAfter(server, -6 / 60) }]);

  await renderApp({ user: job.shipper, path: '/map' });

  expect(await screen.findByTestId('vehicle-marker-stale')).toHaveTextContent(
    `${job.delivery.reference} · 6 min`,
  );
});
