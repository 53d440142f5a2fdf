import { Hono } from 'hono';

import { type Access, listGuards } from './guards';
import type { OfficeEnv } from './http';
import type { Office } from './Office';
import { assetRoutes } from './routes/assets';
import { handleError, handleNotFound } from './routes/errors';
import { exportRoutes } from './routes/exports';
import { fileReviewRoutes } from './routes/fileReview';
import { fileRoutes } from './routes/files';
import { jobRoutes } from './routes/jobs';
import { manualEntryRoutes } from './routes/manualEntries';
import { payDayRoutes } from './routes/payDay';
import { payRuleRoutes } from './routes/payRules';
import { requestRoutes } from './routes/requests';
import { settingRoutes } from './routes/settings';
import { requireSetup, setupRoutes } from './routes/setup';
import { staffRoutes } from './routes/staff';
import { todayRoutes } from './routes/today';

export function buildApp(office: Office, access: Access): Hono<OfficeEnv> {
  const app = new Hono<OfficeEnv>();
  app.use((context, next) => {
    context.set('office', office);
    return next();
  });
  app.use(...listGuards(access));

  app.route('/assets', assetRoutes);
  app.route('/setup', setupRoutes);

  app.use(requireSetup);
  app.route('/', todayRoutes);
  app.route('/files', fileRoutes);
  app.route('/files/drafts', fileReviewRoutes);
  app.route('/requests', requestRoutes);
  app.route('/pay-day', payDayRoutes);
  app.route('/pay-day/exports', exportRoutes);
  app.route('/staff', staffRoutes);
  app.route('/settings', settingRoutes);
  app.route('/settings/pay-rules', payRuleRoutes);
  app.route('/manual-entries', manualEntryRoutes);
  app.route('/jobs', jobRoutes);

  app.notFound(handleNotFound);
  app.onError(handleError);
  return app;
}
