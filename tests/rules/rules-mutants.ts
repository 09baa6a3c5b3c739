import ts from 'typescript';

export interface Mutant {
  lineNumber: number;
  condition: string;
  /** The collection of the nearest `match` above the condition. */
  collectionName: string;
  rules: string;
}

/** The expression of each `allow`, and of each function except the `get…` accessors, which return no boolean. */
const CONDITION_PATTERN = /(?:: if|function (?!get)\w+\([^)]*\) \{\s*return) ([^;]+);/dg;
const LOGICAL_OPERATORS = [ts.SyntaxKind.AmpersandAmpersandToken, ts.SyntaxKind.BarBarToken];

function listOperands(node: ts.Expression): ts.Expression[] {
  if (ts.isParenthesizedExpression(node)) return listOperands(node.expression);
  const isLogical = ts.isBinaryExpression(node) && LOGICAL_OPERATORS.includes(node.operatorToken.kind);
  return isLogical ? [...listOperands(node.left), ...listOperands(node.right)] : [node];
}

/** A rules expression is valid JavaScript, once `is` is replaced with an operator of the same length. */
function parseExpression(text: string): ts.Expression {
  const { statements } = ts.createSourceFile(
    'condition.js',
    text.replaceAll(' is ', ' in '),
    ts.ScriptTarget.Latest,
    true,
  );
  if (statements.length !== 1 || !ts.isExpressionStatement(statements[0])) {
    throw new Error(`Cannot parse condition=${text}`);
  }
  return statements[0].expression;
}

/** Returns one copy of `rules` for each condition, with that condition replaced by `true`. */
export function createMutants(rules: string): Mutant[] {
  return [...rules.matchAll(CONDITION_PATTERN)].flatMap((match) => {
    const [offset] = match.indices[1];
    return listOperands(parseExpression(match[1])).map((operand) => {
      const prefix = rules.slice(0, offset + operand.getStart());
      return {
        lineNumber: prefix.split('\n').length,
        condition: operand.getText(),
        collectionName: [...prefix.matchAll(/match \S*\/(\w+)\/\{/g)].at(-1)[1],
        rules: `${prefix}true${rules.slice(offset + operand.getEnd())}`,
      };
    });
  });
}
