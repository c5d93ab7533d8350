import { useDependencies } from '../ports/dependencies';
import { useToast } from './toast';

/** Returns a function that opens the dialler, or shows the number on a device that cannot call. */
export function useCallPhone(): (phoneNumber: string) => Promise<void> {
  const { links } = useDependencies();
  const toast = useToast();
  return async (phoneNumber) => {
    if (!(await links.callPhone(phoneNumber))) toast.showError(`This phone cannot call ${phoneNumber}.`);
  };
}
