/** The working directory and document root in PHP's in-memory file system. */
export const APP_DIRECTORY = '/app';
export const ENTRY_SCRIPT = `${APP_DIRECTORY}/index.php`;
/** Holds the files of php/ and each job's setup and test code. */
export const SANDBOX_DIRECTORY = '/sandbox';
export const SESSION_DIRECTORY = '/var/sessions';
/** The directories that a visit carries from one request to the next. */
export const VISIT_DIRECTORIES = [APP_DIRECTORY, '/tmp', '/var'];
