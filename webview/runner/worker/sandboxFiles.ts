import prepend from '../php/prepend.php';
import serveFile from '../php/serveFile.php';

/** The sandbox's own PHP, by file name. */
export const SANDBOX_FILES = {
  'prepend.php': prepend,
  'serveFile.php': serveFile,
};
