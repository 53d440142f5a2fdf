import { formatPhoneNumber } from '@shiftlark/domain/phoneNumber';
import type { Business } from '@shiftlark/domain/schemas/business';
import type {
  DetailFieldName,
  DetailFields,
  DetailTexts,
} from '@shiftlark/domain/schemas/detailChange';

export const DETAIL_LABELS: Record<DetailFieldName, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'E-mail',
  address: 'Address',
  emergencyName: 'Emergency contact name',
  emergencyPhone: 'Emergency contact phone',
};

/** Formats each field as the employee would type it. A missing or null field becomes empty. */
export function formatDetailFields(
  fields: Partial<DetailFields>,
  { countryCode }: Business,
): DetailTexts {
  return {
    firstName: fields.firstName ?? '',
    lastName: fields.lastName ?? '',
    phone: fields.phone ? formatPhoneNumber(fields.phone, countryCode) : '',
    email: fields.email ?? '',
    address: fields.address ?? '',
    emergencyName: fields.emergencyName ?? '',
    emergencyPhone: fields.emergencyPhone
      ? formatPhoneNumber(fields.emergencyPhone, countryCode)
      : '',
  };
}
