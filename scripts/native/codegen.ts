import { findCaptures, listFiles, readText, runCommand } from './projectFiles';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/trunkline';
const IOS_DIRECTORY = 'ios/Trunkline/Billing';

/** Lists abstract methods as `name(Type, Type)`. */
function listJavaSignatures(source: string): string[] {
  const declarations = findCaptures(source, /public abstract \w+ (\w+\(.*\));/g);
  return declarations.map(declaration => declaration.replace(/ \w+(?=[,)])/g, ''));
}

/** Lists overriding methods as `name(Type, Type)`. */
function listKotlinSignatures(source: string): string[] {
  const declarations = findCaptures(source, /override fun (\w+\(.*?\))/g);
  return declarations.map(declaration => declaration.replace(/\w+: /g, ''));
}

/** Lists `void` instance methods, each on one line. */
function listObjectiveCSignatures(source: string): string[] {
  const declarations = findCaptures(source, /^- \(void\)([^;{]+)/gm);
  return declarations.map(declaration => declaration.replace(/\s+/g, ' ').trim());
}

function findMissingMethods(fileName: string, expected: string[], actual: string[]): string[] {
  if (expected.length === 0) return [`Codegen declared no methods for ${fileName}`];
  return expected
    .filter(signature => !actual.includes(signature))
    .map(signature => `${fileName} does not implement ${signature}`);
}

function readGeneratedFile(outputDirectory: string, pattern: RegExp): string {
  const [file] = listFiles(outputDirectory, pattern);
  if (!file) throw new Error(`Codegen wrote no file that matches ${pattern}.`);
  return readText(file);
}

/** Runs codegen, and compares the billing module's native sources with the generated interfaces. */
export function findCodegenProblems(rootDirectory: string, outputDirectory: string): string[] {
  for (const platform of ['android', 'ios']) {
    const args = [CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', outputDirectory];
    runCommand(rootDirectory, process.execPath, args);
  }
  const header = readGeneratedFile(outputDirectory, /ReactCodegen.*TrunklineSpecs\.h$/);
  const protocol = findCaptures(header, /@protocol NativeBillingSpec(.*?)@end/gs).join('');
  const problems = [
    ...findMissingMethods(
      'BillingModule.kt',
      listJavaSignatures(readGeneratedFile(outputDirectory, /NativeBillingSpec\.java$/)),
      listKotlinSignatures(readText(rootDirectory, KOTLIN_DIRECTORY, 'billing/BillingModule.kt')),
    ),
    ...findMissingMethods(
      'RCTNativeBilling.mm',
      listObjectiveCSignatures(protocol),
      listObjectiveCSignatures(readText(rootDirectory, IOS_DIRECTORY, 'RCTNativeBilling.mm')),
    ),
  ];

  const mainApplication = readText(rootDirectory, KOTLIN_DIRECTORY, 'MainApplication.kt');
  if (!mainApplication.includes('add(BillingPackage())')) {
    problems.push('MainApplication.kt does not register BillingPackage');
  }
  const moduleProviders = readGeneratedFile(outputDirectory, /RCTModuleProviders\.mm$/);
  if (!moduleProviders.includes('@"NativeBilling": @"RCTNativeBilling"')) {
    problems.push('codegenConfig.ios.modulesProvider does not register RCTNativeBilling');
  }
  return problems;
}
