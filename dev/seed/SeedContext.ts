import type { BusinessAccount, EmployeeAccount } from '../harness/accounts';
import type { TestApi } from '../harness/testApi';

export interface SeedContext {
  /** A step may set the API's clock to backdate a record. The clock is reset after each step. */
  api: TestApi;
  business: BusinessAccount;
  getAccount: (externalId: string) => EmployeeAccount;
  now: Date;
  today: string;
}
