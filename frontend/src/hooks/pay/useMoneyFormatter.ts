import { useMemo } from 'react';

import { createMoneyFormatter, type MoneyFormatter } from '../../formatting/decimals';
import { useProfile } from '../session/useProfile';

export function useMoneyFormatter(): MoneyFormatter {
  const { currency, countryCode } = useProfile().business;
  return useMemo(() => createMoneyFormatter({ currency, countryCode }), [currency, countryCode]);
}
