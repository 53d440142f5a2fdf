import { formatPhoneNumber } from '@shiftlark/domain/phoneNumber';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useProfile } from './useProfile';

/** Returns a function that opens the dialler. A device without one, such as a tablet, shows the number. */
export function usePhoneCall(): (e164Number: string) => void {
  const { device } = useServices();
  const { countryCode } = useProfile().business;
  const showToast = useToast();

  return (e164Number) => {
    device.openUrl(`tel:${e164Number}`).catch(() =>
      showToast({
        tone: 'warning',
        message: `The call didn’t start. The number is ${formatPhoneNumber(e164Number, countryCode)}.`,
      }),
    );
  };
}
