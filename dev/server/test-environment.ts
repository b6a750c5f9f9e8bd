import { getDevDatabaseUrl } from './database-url';

process.env.DATABASE_URL = getDevDatabaseUrl();
