import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it cannot read as ERROR, and makes up a missing token with no width. */
function faultyLines(node: SgNode): number[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [start.line + 1];
  return node.children().flatMap(faultyLines);
}

/** Finds broken syntax in Kotlin or Swift. Without the SDKs, nothing can check names or types. */
export function syntaxFaults(path: string, source: string): string[] {
  const root = parse(path.endsWith('.swift') ? 'swift' : 'kotlin', source).root();
  return faultyLines(root).map((line) => `${path}:${line}: syntax error`);
}
