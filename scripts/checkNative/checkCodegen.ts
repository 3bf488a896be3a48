import fs from 'node:fs';
import {
  findFiles,
  MODULE_DIRECTORY,
  OUTPUT_DIRECTORY,
  runReactNativeCli,
} from './project';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

/** A method that the generated spec requires of the file `fileName`. */
interface RequiredMethod {
  fileName: string;
  signature: string;
}

function readFiles(directory: string, pattern: RegExp): string[] {
  const files = findFiles(directory, pattern);
  if (files.length === 0) {
    throw new Error(`No file in ${directory} matches ${pattern}`);
  }
  return files.map(file => fs.readFileSync(file, 'utf8'));
}

/** Rewrites `double strength` as `strength: Double`. */
function convertJavaParameters(parameters: string): string {
  return parameters.replace(
    /(\w+) (\w+)/g,
    (_, type: string, name: string) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
  );
}

function findKotlinMethods(): RequiredMethod[] {
  return readFiles(CODEGEN_DIRECTORY, /Spec\.java$/).flatMap(source => {
    const moduleName = source.match(/class Native(\w+?)(?:Android)?Spec/)?.[1];
    const methods = source.matchAll(/public abstract .* (\w+)\((.*)\);/g);
    return [...methods].map(([, name, parameters]) => ({
      fileName: `${moduleName}Module.kt`,
      signature: `override fun ${name}(${convertJavaParameters(parameters)})`,
    }));
  });
}

function findObjectiveCMethods(): RequiredMethod[] {
  const [header] = readFiles(`${CODEGEN_DIRECTORY}/build`, /Spec\.h$/);
  const protocols = header.matchAll(/@protocol Native(\w+)Spec(.*?)@end/gs);
  return [...protocols].flatMap(([, moduleName, body]) =>
    [...body.matchAll(/^- [^;]+/gm)].map(([signature]) => ({
      fileName: `Candela${moduleName}Module.mm`,
      signature: signature.replace(/\s+/g, ' '),
    })),
  );
}

function removeFormatting(source: string): string {
  return source.replace(/\s|,|_Nullable/g, '');
}

function isImplemented({fileName, signature}: RequiredMethod): boolean {
  const [source] = readFiles(MODULE_DIRECTORY, new RegExp(`${fileName}$`));
  return removeFormatting(source).includes(removeFormatting(signature));
}

/** Generates our modules' specs, and returns each method that is not implemented. */
export function checkCodegen(): string[] {
  // The app's run covers the specs of every dependency and the module providers.
  runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${OUTPUT_DIRECTORY}/app-codegen`,
  ]);
  runReactNativeCli([
    'codegen',
    '--platform=all',
    '--source=library',
    `--path=${fs.realpathSync(MODULE_DIRECTORY)}`,
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  const methods = [...findKotlinMethods(), ...findObjectiveCMethods()];
  console.log(`Codegen: compared ${methods.length} method signatures`);
  return methods
    .filter(method => !isImplemented(method))
    .map(({fileName, signature}) => `${fileName} lacks ${signature}`);
}
