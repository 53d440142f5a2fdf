import type { BusinessAccount, EmployeeAccount } from '../harness/accounts';
import type { TestApi } from '../harness/testApi';

export interface SeedContext {
  /** A step may move the API's clock back to date a record. It is reset before the next step. */
  api: TestApi;
  business: BusinessAccount;
  getAccount: (externalId: string) => EmployeeAccount;
  now: Date;
  today: string;
}
