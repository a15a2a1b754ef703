import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createSourceFile,
  isJsxText,
  isStringLiteral,
  isTemplateLiteralToken,
  ScriptTarget,
  type Node,
} from 'typescript';

const NAME_DATA_PATHS = ['assets/data/municipalities.json', 'scripts/data/places.tsv'];

/** Strings only: a comment or a regular expression is never displayed. */
function readStringLiterals(filePath: string): string {
  let text = '';
  const visitNode = (node: Node) => {
    if (isStringLiteral(node) || isTemplateLiteralToken(node) || isJsxText(node)) text += node.text;
    node.forEachChild(visitNode);
  };
  visitNode(createSourceFile(filePath, readFileSync(filePath, 'utf8'), ScriptTarget.Latest));
  return text;
}

/** Each character of the app's text, its municipalities and its listed places, once. */
export function readAppCharacters(): string[] {
  const sourceTexts = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => readStringLiterals(path.join('src', name)));
  const nameTexts = NAME_DATA_PATHS.map((filePath) => readFileSync(filePath, 'utf8'));
  return [...new Set([...sourceTexts, ...nameTexts].join('').replace(/\s/g, ''))];
}
