import { splitNames } from './builtinNames';

/** PHP's reserved words and type names in lower case, the most commonly typed first. */
export const PHP_KEYWORDS = splitNames(`
  echo if else elseif return function foreach as for while true false null match switch case
  default break continue do fn use new class public private protected static const string int
  float bool array void isset empty unset exit print try catch finally throw require require_once
  include include_once declare readonly enum interface implements extends abstract final trait
  namespace instanceof self parent clone yield callable iterable mixed object never global list die
  endif endforeach endfor endwhile endswitch enddeclare and or xor insteadof var goto eval
`);
