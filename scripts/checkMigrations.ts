/** Migrates an empty database and fails if the result differs from the ORM models. */
import { checkMigrations } from "~/scripts/serverCommands";
import { startTestServer } from "~/scripts/testServer";

void startTestServer().then((server) => checkMigrations(server.environment).finally(server.stop));
