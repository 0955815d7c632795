import { splitNames } from './builtinNames';

interface ClassMembers {
  methods: readonly string[];
  constants: readonly string[];
}

function listMembers(methods: string, constants?: string): ClassMembers {
  return { methods: splitNames(methods), constants: constants ? splitNames(constants) : [] };
}

const DATE_MEMBERS = listMembers(
  'format modify diff add sub setTimezone getTimezone getTimestamp setDate setTime createFromFormat',
  'ATOM RFC3339 RSS',
);
const EXCEPTION_MEMBERS = listMembers('getMessage getCode getLine getFile getPrevious getTrace');

/** The commonly used members of the built-in classes that the course teaches, by class name. */
export const PHP_CLASS_MEMBERS: ReadonlyMap<string, ClassMembers> = new Map(
  Object.entries({
    PDO: listMembers(
      `prepare query exec lastInsertId beginTransaction commit rollBack inTransaction setAttribute
       getAttribute quote`,
      `FETCH_ASSOC FETCH_OBJ FETCH_NUM FETCH_COLUMN FETCH_KEY_PAIR FETCH_CLASS ATTR_ERRMODE
       ERRMODE_EXCEPTION ATTR_DEFAULT_FETCH_MODE ATTR_EMULATE_PREPARES PARAM_INT PARAM_STR`,
    ),
    PDOStatement: listMembers(
      'execute fetch fetchAll fetchColumn fetchObject rowCount bindValue bindParam',
    ),
    DateTimeImmutable: DATE_MEMBERS,
    DateTime: DATE_MEMBERS,
    Exception: EXCEPTION_MEMBERS,
    RuntimeException: EXCEPTION_MEMBERS,
    InvalidArgumentException: EXCEPTION_MEMBERS,
    PDOException: EXCEPTION_MEMBERS,
    JsonException: EXCEPTION_MEMBERS,
  }),
);
