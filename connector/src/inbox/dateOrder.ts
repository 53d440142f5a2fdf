import { findTimezoneCountry } from '@shiftlark/domain/country';
import type { Business } from '@shiftlark/domain/schemas/business';

import { formatDate, quoteText } from '../formatting';
import type { Questionnaire } from '../questions/Questionnaire';
import {
  DATE_ORDERS,
  type DateContext,
  type DateOrder,
  getCountryDateOrder,
} from '../values/dates';

/** Returns null when the stored country and the time zone's country disagree. */
function getBusinessDateOrder({ countryCode, timezone }: Business): DateOrder | null {
  const dateOrder = getCountryDateOrder(countryCode);
  const timezoneCountryCode = findTimezoneCountry(timezone)?.countryCode ?? countryCode;
  return dateOrder === getCountryDateOrder(timezoneCountryCode) ? dateOrder : null;
}

/** The order is `configuredOrder`, or else the business's, or else the answer for `layoutKey`. */
export function createDateContext(
  configuredOrder: DateOrder | undefined,
  layoutKey: string,
  { business, questionnaire }: { business: Business; questionnaire: Questionnaire },
): DateContext {
  const questionKey = { topic: 'date-order', subject: layoutKey };
  const answer = questionnaire.findAnswer(questionKey);
  const answeredOrder = DATE_ORDERS.find((dateOrder) => dateOrder === answer) ?? null;
  return {
    dateOrder: configuredOrder ?? getBusinessDateOrder(business) ?? answeredOrder,
    askDateOrder: (text, dates) =>
      questionnaire.requireAnswer({
        ...questionKey,
        text: `In files like this, which date is ${quoteText(text)}?`,
        choices: [
          { value: 'DMY', label: `${formatDate(dates.DMY)}, with the day first` },
          { value: 'MDY', label: `${formatDate(dates.MDY)}, with the month first` },
        ],
      }),
  };
}
