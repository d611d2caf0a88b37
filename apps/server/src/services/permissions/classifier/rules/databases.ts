import {
  checkEscalations,
  checkUnknownCommand,
  defineCommand,
  defineExternal,
  type Escalation,
} from './define-rule';
import { readStatements, type Rule, type RuleTable } from './rule';

export const DESTRUCTIVE_SQL =
  /(?<![a-z_])(-[ce])?(drop|truncate|delete)(\s|\/\*)|\bupdate\s+\S+\s+(\w+\s+)?set\b/i;

/** A client whose statements come from its arguments, its input or a file. */
function defineClient(destructiveStatement: RegExp): Rule {
  const escalation: Escalation = [
    destructiveStatement,
    'irreversible',
    'Delete or overwrite data in a database',
  ];
  return (invocation) => {
    const { args } = invocation;
    checkUnknownCommand(invocation, 'Query a database');
    const filePaths = args.flatMap((arg) => /[^\s=]+\.(?:sql|js)$/.exec(arg.slice(-200))?.[0] ?? []);
    const statements = readStatements(invocation, filePaths);
    checkEscalations({ ...invocation, args: [...args, statements] }, [escalation]);
  };
}

const DATABASE_RESET: Escalation = [
  /[ :](reset|drop|dropAll|drop-all|clean|rollback|undo|revert|down|fresh|wipe)[ :]| --(force-reset|accept-data-loss|clean|drop) /,
  'irreversible',
  'Delete data in the database',
];

export const DATABASE_RULES: RuleTable = {
  'psql pgcli mysql mariadb mysqladmin sqlite3 duckdb sqlcmd clickhouse-client cqlsh cockroach snowsql':
    defineClient(DESTRUCTIVE_SQL),
  'mongo mongosh': defineClient(/\b(drop\w*|delete(One|Many)|remove|updateMany|replaceOne)\s*\(/),
  'redis-cli valkey-cli': defineClient(/\s(flushall|flushdb|del|unlink)\s/i),
  'dropdb dropuser': defineCommand('irreversible', 'Delete a database or its user'),
  'prisma drizzle-kit knex sequelize sequelize-cli typeorm flyway liquibase dbmate diesel sqlx goose migrate pg_restore mongorestore':
    defineExternal('Use the database', DATABASE_RESET),
};
