import {
  MAX_PHP_MEMORY_BYTES,
  MAX_REQUEST_BODY_BYTES,
  MAX_UPLOAD_BYTES,
  toMegabytes,
} from '../../../core/runner/limits';
import { SANDBOX_DIRECTORY, SESSION_DIRECTORY } from '../paths';

const PROCESS_FUNCTIONS = ['exec', 'shell_exec', 'system', 'passthru', 'popen', 'proc_open'];
const HOST_FUNCTIONS = ['mail', 'mb_send_mail', 'dl', 'post_message_to_js'];
const NETWORK_FUNCTIONS = [
  'fsockopen',
  'pfsockopen',
  'stream_socket_client',
  'stream_socket_server',
  'stream_socket_pair',
  'gethostbyname',
  'gethostbynamel',
  'gethostbyaddr',
  'curl_multi_init',
  'curl_pause',
  'curl_upkeep',
];
/** PHP lets a script define a disabled function. php/http/functions.php defines these. */
const REDEFINED_FUNCTIONS = [
  'curl_init',
  'curl_copy_handle',
  'curl_reset',
  'curl_setopt',
  'curl_setopt_array',
  'curl_exec',
  'curl_getinfo',
  'curl_errno',
  'curl_error',
  'curl_escape',
  'curl_unescape',
  'get_headers',
  'http_get_last_response_headers',
  'http_clear_last_response_headers',
];

const settings = {
  auto_prepend_file: `${SANDBOX_DIRECTORY}/prepend.php`,
  disable_functions: [
    ...PROCESS_FUNCTIONS,
    ...HOST_FUNCTIONS,
    ...NETWORK_FUNCTIONS,
    ...REDEFINED_FUNCTIONS,
  ].join(','),
  error_reporting: 'E_ALL',
  display_errors: 0,
  log_errors: 1,
  html_errors: 0,
  // The backtrace of an infinite recursion takes hundreds of megabytes outside memory_limit.
  fatal_error_backtraces: 0,
  implicit_flush: 1,
  output_buffering: 0,
  memory_limit: `${toMegabytes(MAX_PHP_MEMORY_BYTES)}M`,
  max_memory_limit: `${toMegabytes(MAX_PHP_MEMORY_BYTES)}M`,
  max_execution_time: 0,
  post_max_size: `${toMegabytes(MAX_REQUEST_BODY_BYTES)}M`,
  upload_max_filesize: `${toMegabytes(MAX_UPLOAD_BYTES)}M`,
  short_open_tag: 0,
  request_order: 'GP',
  expose_php: 0,
  'date.timezone': 'UTC',
  'opcache.enable': 0,
  'session.save_path': SESSION_DIRECTORY,
  'session.gc_probability': 0,
};

export const PHP_INI = Object.entries(settings)
  .map(([name, value]) => `${name}=${value}\n`)
  .join('');
