import bookRoutes from '../php/http/BookRoutes.php';
import curl from '../php/http/Curl.php';
import curlTransfer from '../php/http/CurlTransfer.php';
import diagnostics from '../php/http/Diagnostics.php';
import httpStream from '../php/http/HttpStream.php';
import jsonResponse from '../php/http/JsonResponse.php';
import practiceApi from '../php/http/PracticeApi.php';
import streamTransfer from '../php/http/StreamTransfer.php';
import transport from '../php/http/Transport.php';
import functions from '../php/http/functions.php';
import prepend from '../php/prepend.php';
import serveFile from '../php/serveFile.php';
import webServer from '../php/webServer.php';

/** The sandbox's own PHP, by path. */
export const SANDBOX_FILES = {
  'http/BookRoutes.php': bookRoutes,
  'http/Curl.php': curl,
  'http/CurlTransfer.php': curlTransfer,
  'http/Diagnostics.php': diagnostics,
  'http/HttpStream.php': httpStream,
  'http/JsonResponse.php': jsonResponse,
  'http/PracticeApi.php': practiceApi,
  'http/StreamTransfer.php': streamTransfer,
  'http/Transport.php': transport,
  'http/functions.php': functions,
  'prepend.php': prepend,
  'serveFile.php': serveFile,
  'webServer.php': webServer,
};
