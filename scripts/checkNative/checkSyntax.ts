import fs from 'node:fs';
import {Language, Parser, type Node} from 'web-tree-sitter';
import {findFiles, MODULE_DIRECTORY} from './project';

// The Objective-C grammar rejects C++, so the .mm files are not parsed.
const LANGUAGES = [
  {
    name: 'Kotlin',
    grammar: '@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
    directories: ['android/app/src', `${MODULE_DIRECTORY}/android/src`],
    filePattern: /\.kt$/,
  },
  {
    name: 'Objective-C',
    grammar: 'tree-sitter-objc/tree-sitter-objc.wasm',
    directories: [`${MODULE_DIRECTORY}/ios`],
    filePattern: /\.[hm]$/,
  },
];

function findInnermostError(node: Node): Node {
  const child = node.children.find(({hasError}) => hasError);
  return child === undefined ? node : findInnermostError(child);
}

function checkFile(parser: Parser, file: string): string[] {
  const tree = parser.parse(fs.readFileSync(file, 'utf8'));
  if (tree === null) {
    return [`${file}: the parser returned no tree`];
  }
  if (!tree.rootNode.hasError) {
    return [];
  }
  const {row, column} = findInnermostError(tree.rootNode).startPosition;
  return [`${file}:${row + 1}:${column + 1}: syntax error`];
}

/** Parses our native sources, and returns the first syntax error of each. */
export async function checkSyntax(): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  const errors: string[] = [];
  for (const {name, grammar, directories, filePattern} of LANGUAGES) {
    parser.setLanguage(await Language.load(require.resolve(grammar)));
    const files = directories.flatMap(directory =>
      findFiles(directory, filePattern),
    );
    errors.push(...files.flatMap(file => checkFile(parser, file)));
    console.log(`${name}: parsed ${files.length} files`);
  }
  return errors;
}
