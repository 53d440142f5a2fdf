import { buildApp } from './app';
import { exitWithFailure } from './commandFailure';
import { createDatabasePool } from './data/database';
import { migrateDatabase } from './data/migrate';
import { serverSettingsSchema } from './settings';

async function startServer(): Promise<void> {
  const settings = serverSettingsSchema.parse(process.env);
  const database = createDatabasePool(settings.DATABASE_URL);
  await migrateDatabase(database);

  const app = await buildApp({
    database,
    jwtSecret: settings.JWT_SECRET,
    getCurrentTime: () => new Date(),
    logger: true,
    trustedProxies: settings.TRUSTED_PROXIES,
    isMaintenanceEnabled: true,
  });
  // Otherwise the connection of a request in flight would delay the exit by its keep-alive time.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });
  app.addHook('onClose', () => database.$client.end());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

await startServer().catch(exitWithFailure);
