import ts from 'typescript';

/** Stands for a name that is not known until run time. */
export const UNKNOWN = '*';

function findDeclaration(checker: ts.TypeChecker, node: ts.Node) {
  const symbol = checker.getSymbolAtLocation(node);
  const isAlias = symbol && symbol.flags & ts.SymbolFlags.Alias;
  return (isAlias ? checker.getAliasedSymbol(symbol) : symbol)?.declarations?.[0];
}

export function listDescendants(node: ts.Node, entersNode = (_node: ts.Node) => true): ts.Node[] {
  const children: ts.Node[] = [];
  node.forEachChild((child) => void children.push(child));
  return children.filter(entersNode).flatMap((child) => [child, ...listDescendants(child, entersNode)]);
}

/** The name of the function or method that `node` calls, if either Firestore SDK declares it. */
export function getFirestoreCallName(checker: ts.TypeChecker, node: ts.Node) {
  if (!ts.isCallExpression(node)) return undefined;
  const declaration = findDeclaration(checker, node.expression);
  if (!declaration || !/node_modules\/.*firestore/.test(declaration.getSourceFile().fileName))
    return undefined;
  return ts.getNameOfDeclaration(declaration)?.getText();
}

function listReturnValues(node: ts.Node | undefined): ts.Expression[] {
  if (!node || !(ts.isFunctionDeclaration(node) || ts.isArrowFunction(node)) || !node.body) return [];
  if (!ts.isBlock(node.body)) return [node.body];
  return listDescendants(node.body, (child) => !ts.isFunctionLike(child))
    .filter(ts.isReturnStatement)
    .flatMap((statement) => statement.expression ?? []);
}

function isMapCall(node: ts.Node): node is ts.CallExpression & { expression: ts.PropertyAccessExpression } {
  return (
    ts.isCallExpression(node) &&
    ts.isPropertyAccessExpression(node.expression) &&
    ['map', 'flatMap'].includes(node.expression.name.text)
  );
}

/** Only for a callback of `map` or a private function, whose callers are all in one file. */
function listArguments(checker: ts.TypeChecker, parameter: ts.ParameterDeclaration): ts.Expression[] {
  const owner = parameter.parent;
  if (isMapCall(owner.parent)) return [owner.parent.expression.expression];
  if (ts.getCombinedModifierFlags(owner) & ts.ModifierFlags.Export) return [];
  return listDescendants(owner.getSourceFile())
    .filter(ts.isCallExpression)
    .filter((call) => findDeclaration(checker, call.expression) === owner)
    .flatMap((call) => call.arguments[owner.parameters.indexOf(parameter)] ?? []);
}

function listPropertyValues(checker: ts.TypeChecker, node: ts.Expression, name: string): ts.Expression[] {
  if (!ts.isObjectLiteralExpression(node)) {
    return listSources(checker, node).flatMap((source) => listPropertyValues(checker, source, name));
  }
  return node.properties
    .filter(ts.isPropertyAssignment)
    .filter((property) => property.name.getText() === name)
    .map((property) => property.initializer);
}

function listVariableSources(checker: ts.TypeChecker, declaration: ts.Declaration): ts.Expression[] {
  if (ts.isParameter(declaration)) return listArguments(checker, declaration);
  if (ts.isBindingElement(declaration)) {
    const name = (declaration.propertyName ?? declaration.name).getText();
    return listVariableSources(checker, declaration.parent.parent).flatMap((source) =>
      listPropertyValues(checker, source, name),
    );
  }
  const isConstant = ts.isVariableDeclaration(declaration) && declaration.parent.flags & ts.NodeFlags.Const;
  return isConstant && declaration.initializer ? [declaration.initializer] : [];
}

/** The expressions that `node` may evaluate to, one step back through a variable, a branch or a call. */
export function listSources(checker: ts.TypeChecker, node: ts.Expression): ts.Expression[] {
  if (ts.isParenthesizedExpression(node) || ts.isSpreadElement(node)) return [node.expression];
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse];
  if (ts.isCallExpression(node)) {
    return listReturnValues(isMapCall(node) ? node.arguments[0] : findDeclaration(checker, node.expression));
  }
  const declaration = ts.isIdentifier(node) ? findDeclaration(checker, node) : undefined;
  return declaration ? listVariableSources(checker, declaration) : [];
}

/** The values of a string or `FieldPath` expression, with `UNKNOWN` for each part that is not a literal. */
export function listStringValues(checker: ts.TypeChecker, node: ts.Expression): string[] {
  const type = checker.getTypeAtLocation(node);
  const memberTypes = type.isUnion() ? type.types : [type];
  if (memberTypes.every((member) => member.isStringLiteral())) return memberTypes.map(({ value }) => value);
  if (getFirestoreCallName(checker, node) === 'documentId') return ['__name__'];
  if (ts.isNewExpression(node) && node.arguments) {
    return [node.arguments.map((segment) => listStringValues(checker, segment)[0]).join('.')];
  }
  if (ts.isTemplateExpression(node)) {
    return [node.head.text + node.templateSpans.map((span) => UNKNOWN + span.literal.text).join('')];
  }
  const sources = ts.isArrayLiteralExpression(node) ? node.elements : listSources(checker, node);
  return sources.length > 0 ? sources.flatMap((source) => listStringValues(checker, source)) : [UNKNOWN];
}
