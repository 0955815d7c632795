// Each list is ordered with the most commonly used name first. Completions and near-name
// suggestions break ties by that order.

export function splitNames(names: string): readonly string[] {
  return names.trim().split(/\s+/);
}

export const PHP_FUNCTIONS = splitNames(`
  count trim strlen fgets var_dump print_r printf sprintf implode explode htmlspecialchars round
  number_format str_replace substr in_array array_map array_filter array_sum array_keys
  array_values array_key_exists json_encode json_decode str_contains str_starts_with str_ends_with
  strtolower strtoupper strpos str_repeat str_pad min max abs floor ceil intdiv range sort usort
  is_numeric is_string is_int is_array header http_response_code session_start filter_var
  preg_match preg_replace file_get_contents file_put_contents mb_strlen mb_substr mb_strtoupper
  mb_strtolower get_debug_type define ctype_digit ucfirst ucwords date time array_column
  array_slice array_merge array_reduce array_find array_first array_last array_unique
  array_reverse array_search array_push array_pop array_shift array_unshift rsort ksort krsort
  asort arsort uasort uksort password_hash password_verify setcookie random_int random_bytes
  bin2hex hash hash_equals hash_hmac fopen fwrite fread fclose feof rewind readline getenv
  error_log parse_url parse_str http_build_query urlencode urldecode rawurlencode rawurldecode

  array_any array_all array_find_key array_key_first array_key_last array_is_list array_combine
  array_flip array_fill array_fill_keys array_chunk array_splice array_diff array_diff_key
  array_intersect array_intersect_key array_count_values array_product array_pad array_replace
  array_walk array_rand array_multisort shuffle compact extract reset end current key next natsort
  iterator_to_array iterator_count

  ltrim rtrim lcfirst strrev stripos strrpos strstr strtr strcmp strcasecmp strnatcmp str_split
  str_word_count str_ireplace substr_count substr_replace wordwrap nl2br strip_tags
  html_entity_decode htmlspecialchars_decode htmlentities addslashes stripslashes vsprintf fprintf
  sscanf fscanf levenshtein similar_text ord chr mb_str_pad mb_str_split mb_strpos mb_trim
  mb_ucfirst mb_strwidth mb_strimwidth mb_convert_case mb_convert_encoding mb_check_encoding
  ctype_alpha ctype_alnum ctype_upper ctype_lower ctype_space ctype_xdigit preg_match_all
  preg_split preg_replace_callback preg_quote preg_grep

  is_float is_bool is_null is_object is_callable is_iterable is_countable is_scalar intval floatval
  strval boolval gettype var_export defined constant sqrt pow fmod fdiv pi log rand mt_rand
  mt_srand is_nan is_finite dechex hexdec decbin bindec base_convert

  session_destroy session_regenerate_id session_id session_name session_status session_unset
  session_set_cookie_params session_get_cookie_params session_write_close headers_sent headers_list
  header_remove getallheaders filter_input move_uploaded_file is_uploaded_file mime_content_type
  ob_start ob_get_clean ob_get_contents ob_end_clean ob_end_flush password_needs_rehash
  password_get_info md5 sha1 crc32 hex2bin base64_encode base64_decode uniqid

  file file_exists is_file is_dir is_readable filesize mkdir rmdir unlink rename copy scandir glob
  basename dirname pathinfo realpath tempnam sys_get_temp_dir flock fseek ftell fgetcsv fputcsv
  str_getcsv stream_get_contents stream_context_create http_get_last_response_headers
  json_validate json_last_error json_last_error_msg serialize unserialize simplexml_load_string
  simplexml_load_file libxml_use_internal_errors libxml_get_errors libxml_clear_errors
  parse_ini_string parse_ini_file putenv curl_init curl_setopt curl_setopt_array curl_exec
  curl_getinfo curl_error curl_errno

  strtotime mktime checkdate gmdate date_default_timezone_set date_default_timezone_get microtime
  hrtime sleep usleep function_exists class_exists method_exists property_exists get_class
  get_object_vars call_user_func call_user_func_array func_get_args spl_autoload_register
  spl_object_id set_error_handler restore_error_handler set_exception_handler trigger_error
  error_reporting error_get_last register_shutdown_function ini_get ini_set memory_get_usage
  memory_get_peak_usage phpversion version_compare assert
`);

export const PHP_CLASSES = splitNames(`
  PDO DateTimeImmutable Exception RuntimeException InvalidArgumentException Throwable PDOException
  DateTimeZone DateInterval DateTime DateTimeInterface DatePeriod PDOStatement JsonException
  LogicException DomainException LengthException OutOfRangeException OutOfBoundsException
  RangeException UnexpectedValueException BadMethodCallException ErrorException Error TypeError
  ValueError ArgumentCountError DivisionByZeroError UnhandledMatchError stdClass Closure Generator
  Stringable Countable JsonSerializable ArrayAccess Iterator IteratorAggregate Traversable
  ArrayIterator ArrayObject SplQueue SplStack SplObjectStorage SplFileObject WeakMap UnitEnum
  BackedEnum SimpleXMLElement finfo Attribute Override NoDiscard Deprecated SensitiveParameter
  ReflectionClass ReflectionMethod ReflectionProperty ReflectionFunction
`);

export const PHP_CONSTANTS = splitNames(`
  PHP_EOL STDIN STDOUT STDERR PHP_INT_MAX PHP_INT_MIN PHP_VERSION PHP_FLOAT_EPSILON PHP_FLOAT_MAX
  M_PI STR_PAD_LEFT STR_PAD_RIGHT STR_PAD_BOTH JSON_THROW_ON_ERROR JSON_PRETTY_PRINT
  JSON_UNESCAPED_UNICODE JSON_UNESCAPED_SLASHES JSON_ERROR_NONE FILTER_VALIDATE_EMAIL
  FILTER_VALIDATE_INT FILTER_VALIDATE_FLOAT FILTER_VALIDATE_BOOL FILTER_VALIDATE_URL
  FILTER_NULL_ON_FAILURE INPUT_GET INPUT_POST ENT_QUOTES ENT_SUBSTITUTE ENT_HTML5 PASSWORD_DEFAULT
  PASSWORD_BCRYPT PHP_URL_PATH PHP_URL_QUERY PHP_URL_HOST PHP_URL_SCHEME PHP_SESSION_ACTIVE
  PHP_SESSION_NONE UPLOAD_ERR_OK UPLOAD_ERR_NO_FILE UPLOAD_ERR_INI_SIZE FILEINFO_MIME_TYPE
  PATHINFO_EXTENSION PATHINFO_FILENAME FILE_APPEND FILE_IGNORE_NEW_LINES FILE_SKIP_EMPTY_LINES
  LOCK_EX DIRECTORY_SEPARATOR ARRAY_FILTER_USE_KEY ARRAY_FILTER_USE_BOTH SORT_STRING SORT_NUMERIC
  SORT_NATURAL SORT_FLAG_CASE PREG_SET_ORDER PREG_SPLIT_NO_EMPTY DATE_ATOM E_ALL E_WARNING E_NOTICE
  E_DEPRECATED E_USER_WARNING E_USER_DEPRECATED CURLOPT_RETURNTRANSFER CURLOPT_URL CURLOPT_POST
  CURLOPT_POSTFIELDS CURLOPT_HTTPHEADER CURLOPT_CUSTOMREQUEST CURLOPT_TIMEOUT
  CURLOPT_CONNECTTIMEOUT CURLINFO_RESPONSE_CODE CURLINFO_HTTP_CODE
  __DIR__ __FILE__ __LINE__ __FUNCTION__ __CLASS__ __METHOD__ __NAMESPACE__
`);

export const PHP_SUPERGLOBALS = splitNames(
  '$_GET $_POST $_SESSION $_SERVER $_COOKIE $_FILES $_ENV $_REQUEST $GLOBALS',
);
