import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './user-steps';

/** Fills in the open checkout and presses Pay. */
export async function payWithCard({ number, expiry, cvc }) {
  fireEvent.changeText(await screen.findByLabelText('Card number'), number);
  fireEvent.changeText(screen.getByLabelText('Expiry date'), expiry);
  fireEvent.changeText(screen.getByLabelText('Security code'), cvc);
  await pressButton(/^Pay €/);
}
